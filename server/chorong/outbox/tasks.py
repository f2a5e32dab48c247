import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from chorong.common.mail import send_templated_mail
from chorong.outbox.models import QueuedMail

logger = logging.getLogger(__name__)

MAIL_RETENTION = timedelta(days=3)


@shared_task
def send_queued_mail() -> None:
    """Send each address its e-mails in order. What fails stays queued for the next run."""
    _delete_obsolete_mail()
    refused_addresses = set()
    for mail_id, email in QueuedMail.objects.order_by("id").values_list("id", "email"):
        if email in refused_addresses:
            continue
        try:
            _send_mail(mail_id)
        except (SMTPRecipientsRefused, SMTPDataError):
            logger.exception("The mail server refused queued mail %s.", mail_id)
            refused_addresses.add(email)
        except OSError:
            logger.exception("The mail server is unavailable.")
            return


def _delete_obsolete_mail() -> None:
    QueuedMail.objects.filter(recipient__is_active=False).delete()
    expired_mail = QueuedMail.objects.filter(created_at__lte=timezone.now() - MAIL_RETENTION)
    expired_count, _ = expired_mail.delete()
    if expired_count:
        logger.error("Deleted %s e-mails that could not be sent in time.", expired_count)


@transaction.atomic
def _send_mail(mail_id: int) -> None:
    # A concurrent run waits for the lock, then finds no row.
    if mail := QueuedMail.objects.select_for_update().filter(id=mail_id).first():
        send_templated_mail(
            template_prefix=mail.template_prefix,
            email=mail.email,
            language=mail.language,
            context=mail.context,
        )
        mail.delete()
