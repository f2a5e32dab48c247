from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from threading import Event

import pytest
from PIL import Image
from skimage import data as sample_images

from chorong.common.errors import ApiError
from chorong.common.tests.helpers import get_error, get_field_errors, run_concurrently
from chorong.frame_analysis.decoding import MAX_FRAME_BYTES
from chorong.screenings.analyzer_pool import AnalyzerPool
from chorong.screenings.models import EyeCheckFrame
from chorong.screenings.tests.factories import build_jpeg
from chorong.screenings.tests.fakes import FaceFindingAnalyzer
from chorong.screenings.tests.requests import analyze_frame, post_frame
from config.settings import base as base_settings

ASTRONAUT_IPD_PX = 43.2


def test_response_holds_the_analysis(guardian_client, started_test):
    assert analyze_frame(guardian_client, started_test, focalLengthPx=1500).json() == {
        "faceFound": True,
        "ipdPx": 26,
        "eyeCovered": "L",
        "faceBoundingBox": {"x": 40, "y": 50, "width": 40, "height": 50},
        "faceCount": 1,
        "isUnderexposed": False,
    }


def test_real_analyzer_measures_a_portrait(guardian_client, started_test, settings):
    settings.FRAME_ANALYZER_CLASS = base_settings.FRAME_ANALYZER_CLASS
    jpeg = BytesIO()
    Image.fromarray(sample_images.astronaut()).save(jpeg, "JPEG", quality=90)

    body = analyze_frame(guardian_client, started_test, jpeg.getvalue(), focalLengthPx=2400).json()

    assert body["eyeCovered"] == "none"
    assert body["ipdPx"] == pytest.approx(ASTRONAUT_IPD_PX, rel=0.05)


def test_no_face_is_a_result_and_not_an_error(guardian_client, started_test, settings):
    settings.FRAME_ANALYZER_CLASS = "chorong.screenings.tests.fakes.EmptyRoomAnalyzer"

    body = analyze_frame(guardian_client, started_test).json()

    assert (body["faceFound"], body["ipdPx"], body["faceBoundingBox"]) == (False, None, None)


def test_analysis_makes_two_queries_and_stores_nothing(
    guardian_client, started_test, settings, django_assert_num_queries
):
    with django_assert_num_queries(2):
        analyze_frame(guardian_client, started_test)

    assert not EyeCheckFrame.objects.exists()
    assert not settings.MEDIA_ROOT.exists()


def test_calibration_needs_no_focal_length(guardian_client, child):
    assert post_frame(guardian_client, f"/children/{child.id}/analyze").json()["faceFound"]


def test_abandoned_test_is_not_analyzed(guardian_client, started_test):
    guardian_client.post(f"/tests/{started_test.id}/abandon")

    assert get_error(analyze_frame(guardian_client, started_test)) == (409, "test_not_in_progress")


@pytest.mark.parametrize(
    ("build_upload", "expected_code"),
    [
        pytest.param(lambda: b"\x89PNG\r\n\x1a\n", "frame_not_jpeg", id="PNG"),
        pytest.param(lambda: build_jpeg((800, 800))[:1000], "frame_corrupt", id="truncated"),
        pytest.param(lambda: build_jpeg() + bytes(MAX_FRAME_BYTES), "frame_too_large", id="8 MB"),
        pytest.param(lambda: build_jpeg((4001, 4000)), "frame_too_large", id="16 megapixels"),
    ],
)
def test_bad_frame_is_refused_by_name(guardian_client, started_test, build_upload, expected_code):
    response = analyze_frame(guardian_client, started_test, build_upload())

    assert get_error(response) == (400, expected_code)
    assert list(response.json()["fields"]) == ["frame"]


@pytest.mark.parametrize(("value", "expected"), [(4.2, "min_value"), ("nan", "invalid")])
def test_bad_focal_length_names_the_field(guardian_client, started_test, value, expected):
    response = analyze_frame(guardian_client, started_test, focalLengthPx=value)

    assert get_field_errors(response) == {"focalLengthPx": expected}


def test_analyzer_failure_is_a_503(guardian_client, started_test, settings):
    settings.FRAME_ANALYZER_CLASS = "chorong.screenings.tests.fakes.FailingAnalyzer"

    assert get_error(analyze_frame(guardian_client, started_test)) == (503, "analyzer_failed")


def test_full_pool_refuses_without_waiting():
    pool = AnalyzerPool(FaceFindingAnalyzer, thread_count=1, queue_size=0)
    job_started, job_released = Event(), Event()

    def block_until_released(analyzer):
        job_started.set()
        job_released.wait()

    with ThreadPoolExecutor() as executor:
        executor.submit(pool.run_job, block_until_released)
        job_started.wait()
        try:
            with pytest.raises(ApiError) as refusal:
                pool.run_job(lambda analyzer: None)
        finally:
            job_released.set()

    assert (refusal.value.status_code, refusal.value.code) == (503, "analyzer_overloaded")


def test_failed_job_frees_its_capacity():
    pool = AnalyzerPool(FaceFindingAnalyzer, thread_count=1, queue_size=0)
    with pytest.raises(ApiError):
        pool.run_job(lambda analyzer: 1 / 0)

    assert pool.run_job(lambda analyzer: "done") == "done"


def test_pool_creates_at_most_one_analyzer_per_thread():
    pool = AnalyzerPool(FaceFindingAnalyzer, thread_count=2, queue_size=10)

    analyzers = run_concurrently([lambda: pool.run_job(lambda analyzer: analyzer)] * 12)

    assert len(set(analyzers)) <= 2
