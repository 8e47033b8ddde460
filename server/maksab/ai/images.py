"""Checks an uploaded image in the API process, and re-encodes it in the worker."""

from base64 import b64decode
from io import BytesIO

from PIL import Image, ImageOps

from maksab.ai.provider import UnreadableDocumentError
from maksab.errors import ApiError

MAX_IMAGE_BYTES = 8 * 1024 * 1024
MAX_PIXEL_COUNT = 40_000_000
MAX_SIDE_PIXELS = 2048
JPEG_QUALITY = 85
FORMATS = ("JPEG", "PNG", "WEBP")
# What base64 and Pillow raise for damaged input.
DECODING_ERRORS = (OSError, ValueError, SyntaxError)


def decode_upload(encoded_image: str) -> bytes:
    """Return the file's bytes. Reads only its header, since decoding the pixels would stall other requests."""
    message = f"image exceeds {MAX_IMAGE_BYTES} bytes or {MAX_PIXEL_COUNT} pixels."
    size_error = ApiError(413, "payload_too_large", message)
    try:
        content = b64decode(encoded_image)
        with Image.open(BytesIO(content), formats=FORMATS) as image:
            pixel_count = image.width * image.height
    except Image.DecompressionBombError:
        raise size_error from None
    except DECODING_ERRORS:
        raise ApiError(400, "invalid_image", "image is not a JPEG, PNG or WebP file in base64.") from None
    if len(content) > MAX_IMAGE_BYTES or pixel_count > MAX_PIXEL_COUNT:
        raise size_error
    return content


def normalize_image(content: bytes) -> bytes:
    """Return an upright JPEG of at most MAX_SIDE_PIXELS a side, without metadata."""
    try:
        with Image.open(BytesIO(content), formats=FORMATS) as original:
            upright = ImageOps.exif_transpose(original).convert("RGBA")
    except DECODING_ERRORS as error:
        raise UnreadableDocumentError from error
    upright.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
    # A new image inherits no metadata, and its white background keeps dark text on a transparent page legible.
    page = Image.new("RGB", upright.size, "white")
    page.paste(upright, mask=upright)
    output = BytesIO()
    page.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
