import logging

from celery import shared_task

from chorong.privacy.deletion import complete_deletion
from chorong.privacy.models import DeletionRequest, DeletionStatus

logger = logging.getLogger(__name__)


@shared_task
def process_deletion_requests() -> None:
    """Complete every pending request. One that fails stays pending for the next run."""
    pending_requests = DeletionRequest.objects.filter(status=DeletionStatus.PENDING)
    for request_id in pending_requests.order_by("requested_at").values_list("id", flat=True):
        try:
            complete_deletion(deletion_request_id=request_id)
        except Exception:
            logger.exception("Deletion request %s failed and stays pending.", request_id)
