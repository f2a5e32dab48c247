"""Stores, serves and deletes eye-check frames."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from io import BytesIO
from uuid import UUID

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from PIL import Image

from chorong.accounts.models import User
from chorong.common.errors import (
    ConflictError,
    ErrorCode,
    IdConflictError,
    UnavailableError,
)
from chorong.frame_analysis.decoding import decode_frame
from chorong.frame_analysis.results import BoundingBox, FrameAnalysis, FrameAnalyzer
from chorong.screenings.analyzer_pool import get_analyzer_pool
from chorong.screenings.models import FRAME_RETENTION, EyeCheckFrame
from chorong.screenings.services import get_guardian_tests, lock_test

logger = logging.getLogger(__name__)

MAX_FRAMES_PER_TEST = 60
MAX_STORED_SIDE_PX = 512
FACE_MARGIN_RATIO = 0.4
JPEG_QUALITY = 88


def store_frame(
    *,
    guardian: User,
    test_id: UUID,
    frame_id: UUID,
    jpeg: bytes,
    focal_length_px: float | None,
    eye: str,
    captured_at: datetime,
) -> EyeCheckFrame:
    """Store the analysis, and a crop if there is exactly one face. Idempotent on `frame_id`."""
    get_object_or_404(get_guardian_tests(guardian), id=test_id)
    analysis, cropped_jpeg = get_analyzer_pool().run_job(
        lambda analyzer: _analyze_and_crop(analyzer, jpeg, focal_length_px)
    )

    with transaction.atomic():
        test = lock_test(guardian=guardian, test_id=test_id)
        if test.frames.exclude(id=frame_id).count() >= MAX_FRAMES_PER_TEST:
            raise ConflictError(
                ErrorCode.FRAME_LIMIT_REACHED,
                f"A test stores at most {MAX_FRAMES_PER_TEST} frames.",
            )
        frame, _ = EyeCheckFrame.objects.get_or_create(
            id=frame_id,
            defaults={
                "test": test,
                "eye": eye,
                "captured_at": captured_at,
                "face_found": analysis.face_found,
                "eye_covered": analysis.eye_covered,
                "expires_at": timezone.now() + FRAME_RETENTION,
            },
        )
    if frame.test_id != test_id:
        raise IdConflictError
    return _write_frame_file(frame_id=frame_id, jpeg=cropped_jpeg) if cropped_jpeg else frame


def read_frame_file(frame: EyeCheckFrame) -> bytes | None:
    """Return the JPEG, or None when the frame has expired or its file is gone."""
    if frame.expires_at <= timezone.now():
        return None
    with _translate_storage_errors():
        try:
            with default_storage.open(frame.storage_key) as file:
                return bytes(file.read())
        except FileNotFoundError:
            return None


def build_frame_response(frame: EyeCheckFrame) -> HttpResponse:
    jpeg = read_frame_file(frame)
    if jpeg is None:
        raise Http404("The frame has expired or was deleted.")
    return HttpResponse(jpeg, content_type="image/jpeg")


@transaction.atomic
def delete_frames(frames: QuerySet[EyeCheckFrame]) -> None:
    """Delete the files, then their rows. After an interruption, a repeat finishes the work."""
    locked_frames = list(frames.select_for_update(of=["self"]))
    with _translate_storage_errors():
        for frame in locked_frames:
            default_storage.delete(frame.storage_key)
    EyeCheckFrame.objects.filter(id__in=[frame.id for frame in locked_frames]).delete()


@transaction.atomic
def _write_frame_file(*, frame_id: UUID, jpeg: bytes) -> EyeCheckFrame:
    # Only the frame is locked: a deletion waits for the file, while the test's trials do not.
    frame = get_object_or_404(EyeCheckFrame.objects.select_for_update(), id=frame_id)
    if not frame.is_stored:
        with _translate_storage_errors():
            default_storage.save(frame.storage_key, ContentFile(jpeg))
        frame.is_stored = True
        frame.save(update_fields=["is_stored"])
    return frame


def _analyze_and_crop(
    analyzer: FrameAnalyzer, jpeg: bytes, focal_length_px: float | None
) -> tuple[FrameAnalysis, bytes | None]:
    """Return the analysis and a new JPEG, which is built from pixels alone and has no EXIF."""
    pixels = decode_frame(jpeg)
    analysis = analyzer.analyze_frame(pixels, focal_length_px)
    # Any other image could show the room or another person, to which nobody has consented.
    if analysis.face_bounding_box is None or analysis.face_count > 1:
        return analysis, None
    image = _crop_face(Image.fromarray(pixels), analysis.face_bounding_box)
    image.thumbnail((MAX_STORED_SIDE_PX, MAX_STORED_SIDE_PX))
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return analysis, output.getvalue()


def _crop_face(image: Image.Image, box: BoundingBox) -> Image.Image:
    margin = round(max(box.width, box.height) * FACE_MARGIN_RATIO)
    return image.crop(
        (
            max(box.x - margin, 0),
            max(box.y - margin, 0),
            min(box.x + box.width + margin, image.width),
            min(box.y + box.height + margin, image.height),
        )
    )


@contextmanager
def _translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        logger.exception("The frame storage is unavailable.")
        raise UnavailableError(
            ErrorCode.STORAGE_UNAVAILABLE, "The frame storage is temporarily unavailable."
        ) from error
