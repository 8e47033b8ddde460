from base64 import b64decode, b64encode
from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

import pytest
import time_machine
from PIL import ExifTags, Image
from sqlalchemy import select

from maksab.ai.models import AiJob
from maksab.ai.provider import TransientProviderError
from maksab.ai.tasks import run_scan
from tests.ai.support import BLANK_PHOTO, PHOTO, encode_image, get_counts, post_scan, push_consent, withdraw_consent
from tests.support import get_error

SCAN_ID = str(uuid4())


def list_stored_images(engine):
    with engine.connect() as connection:
        return connection.scalars(select(AiJob.image)).all()


def poll_scan(device):
    return post_scan(device, id=SCAN_ID, image=None)


@pytest.mark.parametrize(
    ("doc_type", "expected_row"),
    [
        ("invoice", ["ESPRESSO BEANS", "4", "10.250"]),
        ("menu", ["Spanish Latte", None, "2.000"]),
        ("salesReport", ["SPANISH LATTE", "412", None]),
    ],
)
def test_scan_returns_rows(owner, doc_type, expected_row):
    row = post_scan(owner, docType=doc_type).json["rows"][0]

    assert [row["name"], row["quantity"], row["price"]] == expected_row


def test_unreadable_photo_is_not_charged(owner):
    assert get_error(post_scan(owner, image=BLANK_PHOTO)) == (422, "unreadable_document")
    assert get_counts(owner)["scans"] == 0


@pytest.mark.parametrize("image", [PHOTO, BLANK_PHOTO], ids=["read", "unreadable"])
def test_image_is_deleted_when_job_ends(owner, engine, image):
    post_scan(owner, image=image)

    assert list_stored_images(engine) == [None]


def test_transient_failures_are_retried(owner, provider):
    provider.errors = [TransientProviderError()] * 2

    assert post_scan(owner).json["usage"]["scans"] == 1


def test_third_transient_failure_ends_job(owner, provider):
    provider.errors = [TransientProviderError()] * 4

    assert get_error(post_scan(owner)) == (502, "provider_failed")
    assert len(provider.calls) == 3


def test_scan_of_another_account_is_not_found(owner, subscribe):
    other_owner = subscribe("other@example.com")
    push_consent(other_owner)
    post_scan(owner, id=SCAN_ID)

    assert get_error(poll_scan(other_owner)) == (404, "job_not_found")


class TestImages:
    def test_provider_receives_upright_resized_jpeg_without_metadata(self, owner, provider):
        exif = Image.Exif()
        exif[ExifTags.Base.Orientation] = 6
        exif[ExifTags.Base.Artist] = "Private"
        photo = Image.linear_gradient("L").resize((4096, 1024))

        post_scan(owner, image=encode_image(photo, "JPEG", exif=exif, comment="Private"))

        received = Image.open(BytesIO(provider.calls[0]))
        assert (received.format, received.size) == ("JPEG", (512, 2048))
        assert b"Private" not in provider.calls[0]

    def test_transparent_background_becomes_white(self, owner, provider):
        post_scan(owner, image=encode_image(Image.new("RGBA", (8, 8))))

        assert Image.open(BytesIO(provider.calls[0])).getpixel((0, 0)) == (255, 255, 255)

    @pytest.mark.parametrize(
        "image", ["", "صورة", "aGVsbG8=", encode_image(Image.new("L", (8, 8)), "GIF")], ids=range(4)
    )
    def test_other_content_is_refused(self, owner, image):
        assert get_error(post_scan(owner, image=image)) == (400, "invalid_image")

    def test_truncated_file_is_unreadable(self, owner, provider):
        image = b64encode(b64decode(PHOTO)[:100]).decode()

        assert get_error(post_scan(owner, image=image)) == (422, "unreadable_document")
        assert provider.calls == []

    def test_over_forty_megapixels_is_refused(self, owner):
        assert post_scan(owner, image=encode_image(Image.new("1", (8000, 5001)))).status_code == 413

    def test_over_eight_megabytes_is_refused(self, owner):
        content = b64decode(PHOTO).ljust(8 * 1024 * 1024 + 1, b"\0")

        assert post_scan(owner, image=b64encode(content).decode()).status_code == 413


class TestQueuedScan:
    """The task waits in Redis, where no worker takes it."""

    @pytest.fixture
    def app(self, build_app, service_overrides):
        return build_app({"ai_response_deadline_seconds": 0.01}, service_overrides, run_tasks_inline=False)

    @pytest.fixture(autouse=True)
    def first_response(self, owner):
        return post_scan(owner, id=SCAN_ID)

    @pytest.fixture
    def deliver_task(self, owner):
        return lambda: run_scan.apply((str(owner.account_id), SCAN_ID), throw=True)

    def test_call_answers_202_at_deadline(self, first_response):
        assert (first_response.status_code, first_response.json) == (202, {"status": "pending"})

    def test_repeat_returns_rows_once_worker_has_run(self, owner, deliver_task):
        deliver_task()

        assert len(poll_scan(owner).json["rows"]) == 5

    def test_overlapping_deliveries_are_charged_once(self, owner, provider, deliver_task):
        provider.on_call = lambda: len(provider.calls) == 1 and deliver_task()

        deliver_task()

        assert (len(provider.calls), get_counts(owner)["scans"]) == (2, 1)

    def test_consent_withdrawn_in_queue_keeps_image_from_provider(self, owner, provider, engine, deliver_task):
        withdraw_consent(owner)

        deliver_task()

        assert (provider.calls, list_stored_images(engine)) == ([], [None])

    def test_repeat_enqueues_stalled_scan_again(self, app, owner):
        app.extensions["celery"].conf.task_always_eager = True

        with time_machine.travel(datetime.now(UTC) + timedelta(seconds=76)):
            assert poll_scan(owner).json["usage"]["scans"] == 1

    def test_abandoned_scan_is_deleted_by_a_later_job(self, owner, engine):
        with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
            post_scan(owner, image=BLANK_PHOTO)

        assert list_stored_images(engine) == [b64decode(BLANK_PHOTO)]

    @pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(14, 1), (16, 0)])
    def test_cleanup_command_deletes_only_expired_scan(self, app, engine, elapsed_minutes, expected_count):
        with time_machine.travel(datetime.now(UTC) + timedelta(minutes=elapsed_minutes)):
            app.test_cli_runner().invoke(args=["delete-expired-ai-jobs"], catch_exceptions=False)

        assert len(list_stored_images(engine)) == expected_count

    def test_account_deletion_removes_image(self, owner, engine):
        owner.request("DELETE", "/account")

        assert list_stored_images(engine) == []
