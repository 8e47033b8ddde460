from base64 import b64encode
from io import BytesIO
from uuid import uuid4

from PIL import Image

from dev.ai import CannedProvider
from tests.support import build_record


class RecordingProvider(CannedProvider):
    """Records each call, then runs `on_call` and raises the next of `errors`, if any."""

    def __init__(self):
        super().__init__()
        self.calls = []
        self.errors = []
        self.on_call = lambda: None

    def record_call(self, argument):
        self.calls.append(argument)
        self.on_call()
        if self.errors:
            raise self.errors.pop(0)

    def answer_question(self, request, timeout_seconds):
        self.record_call(request)
        return "Answer"

    def read_document(self, doc_type, jpeg, timeout_seconds):
        self.record_call(jpeg)
        return super().read_document(doc_type, jpeg, timeout_seconds)


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return b64encode(output.getvalue()).decode()


PHOTO = encode_image(Image.linear_gradient("L"))
BLANK_PHOTO = encode_image(Image.new("L", (64, 64), "white"))


def push_consent(device, granted=True, provider_name=CannedProvider.name, **sync_fields):
    payload = {"granted": granted, "grantedAt": "2025-01-01T10:00:00.000Z", "providerName": provider_name}
    device.push(build_record("aiConsent", "consent", payload, **sync_fields))


def withdraw_consent(device):
    push_consent(device, granted=False, updatedAt="2025-01-02T10:00:00.000Z")


def post_question(device, **fields):
    body = {"id": str(uuid4()), "question": "What is my profit?", "language": "en", "summary": "{}", **fields}
    return device.request("POST", "/ai/ask", json=body)


def post_scan(device, **fields):
    return device.request("POST", "/ai/scan", json={"id": str(uuid4()), "docType": "menu", "image": PHOTO, **fields})


def get_counts(device):
    usage = device.pull()["usage"]
    return {"questions": usage["questions"], "scans": usage["scans"]}
