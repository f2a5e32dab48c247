"""Each test runs on local storage and on S3-compatible storage."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import boto3
import pytest
from django.core.files.storage import default_storage
from django.http import Http404
from django.utils import timezone
from moto import mock_aws
from PIL import ExifTags, Image

from chorong.common.tests.helpers import get_error
from chorong.screenings import frames, tasks
from chorong.screenings.frames import build_frame_response
from chorong.screenings.models import EyeCheckFrame
from chorong.screenings.tests.factories import EyeCheckFrameFactory, build_jpeg
from chorong.screenings.tests.requests import upload_frame

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True, params=["local", "s3"])
def use_storage(request, settings):
    if request.param == "local":
        yield
        return
    with mock_aws():
        boto3.client("s3", region_name="us-east-1").create_bucket(Bucket="frames")
        s3_storage = {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {"bucket_name": "frames"},
        }
        settings.STORAGES = {**settings.STORAGES, "default": s3_storage}
        yield


def open_stored_image():
    return Image.open(BytesIO(build_frame_response(EyeCheckFrame.objects.get()).content))


def list_files():
    return default_storage.listdir("frames")[1]


def test_frame_is_stored_with_its_analysis_for_30_days(guardian_client, started_test, time_machine):
    time_machine.move_to(timezone.now(), tick=False)

    body = upload_frame(guardian_client, started_test).json()

    assert (body["eye"], body["faceFound"], body["eyeCovered"]) == ("R", True, "L")
    assert EyeCheckFrame.objects.get().expires_at == timezone.now() + timedelta(days=30)


def test_only_the_face_and_its_margin_are_stored(guardian_client, started_test):
    upload_frame(guardian_client, started_test, build_jpeg((1080, 1920)))

    assert open_stored_image().size == (80, 90)


@pytest.mark.parametrize("analyzer_name", ["EmptyRoomAnalyzer", "TwoFaceAnalyzer"])
def test_no_image_is_stored_without_exactly_one_face(
    guardian_client, started_test, settings, analyzer_name
):
    settings.FRAME_ANALYZER_CLASS = f"chorong.screenings.tests.fakes.{analyzer_name}"

    response = upload_frame(guardian_client, started_test)

    assert response.status_code == 201
    assert not default_storage.exists(EyeCheckFrame.objects.get().storage_key)
    assert not EyeCheckFrame.objects.filter_available().exists()


def test_metadata_is_stripped(guardian_client, started_test):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    upload_frame(guardian_client, started_test, build_jpeg(exif=exif, comment="private"))

    assert open_stored_image().info.keys().isdisjoint({"exif", "comment"})


def test_retry_stores_one_frame(guardian_client, started_test):
    frame_id = uuid4()

    bodies = [upload_frame(guardian_client, started_test, id=frame_id).json() for _ in range(2)]

    assert bodies[0] == bodies[1]
    assert list_files() == [f"{frame_id}.jpg"]


def test_id_of_another_tests_frame_is_a_conflict(guardian_client, started_test):
    other_frame = EyeCheckFrameFactory()

    response = upload_frame(guardian_client, started_test, id=other_frame.id)

    assert get_error(response) == (409, "id_conflict")
    assert build_frame_response(other_frame).content == build_jpeg()


def test_file_that_is_no_jpeg_is_not_stored(guardian_client, started_test):
    response = upload_frame(guardian_client, started_test, b"plain text")

    assert get_error(response) == (400, "frame_not_jpeg")
    assert not EyeCheckFrame.objects.exists()


def test_frames_per_test_are_limited(guardian_client, started_test, monkeypatch):
    monkeypatch.setattr(frames, "MAX_FRAMES_PER_TEST", 1)
    upload_frame(guardian_client, started_test)

    assert get_error(upload_frame(guardian_client, started_test)) == (409, "frame_limit_reached")


def test_expired_frame_is_refused_before_the_job_runs():
    frame = EyeCheckFrameFactory(expires_at=timezone.now())

    assert not EyeCheckFrame.objects.filter_available().exists()
    with pytest.raises(Http404):
        build_frame_response(frame)


def test_frame_without_its_file_is_not_found():
    frame = EyeCheckFrameFactory()
    default_storage.delete(frame.storage_key)

    with pytest.raises(Http404):
        build_frame_response(frame)


def test_job_deletes_expired_rows_and_files_only(monkeypatch):
    monkeypatch.setattr(tasks, "FRAME_BATCH_SIZE", 2)
    EyeCheckFrameFactory.create_batch(3, expires_at=timezone.now())
    current_frame = EyeCheckFrameFactory()

    tasks.delete_expired_frames()

    assert list(EyeCheckFrame.objects.all()) == [current_frame]
    assert list_files() == [f"{current_frame.id}.jpg"]


def test_job_finishes_an_interrupted_run():
    frame = EyeCheckFrameFactory(expires_at=timezone.now())
    default_storage.delete(frame.storage_key)

    tasks.delete_expired_frames()

    assert not EyeCheckFrame.objects.exists()


def test_deleting_a_child_deletes_its_files(guardian_client, child, started_test):
    upload_frame(guardian_client, started_test)

    guardian_client.delete(f"/children/{child.id}")

    assert list_files() == []
