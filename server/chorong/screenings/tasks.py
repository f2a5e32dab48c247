from celery import shared_task
from django.utils import timezone

from chorong.common.errors import UnavailableError
from chorong.screenings.choices import VisionTestStatus
from chorong.screenings.frames import delete_frames
from chorong.screenings.models import INACTIVITY_TIMEOUT, EyeCheckFrame, VisionTest

FRAME_BATCH_SIZE = 100


@shared_task
def abandon_inactive_tests() -> None:
    VisionTest.objects.filter_in_progress().filter(
        last_activity_at__lte=timezone.now() - INACTIVITY_TIMEOUT
    ).update(status=VisionTestStatus.ABANDONED)


@shared_task(autoretry_for=(UnavailableError,), default_retry_delay=3600)
def delete_expired_frames() -> None:
    expired_frames = EyeCheckFrame.objects.filter(expires_at__lte=timezone.now())
    while expired_frames.exists():
        delete_frames(expired_frames.order_by("expires_at")[:FRAME_BATCH_SIZE])
