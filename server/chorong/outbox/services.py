from collections.abc import Iterable

from chorong.accounts.models import User
from chorong.common.after_commit import run_after_commit
from chorong.outbox.models import QueuedMail
from chorong.outbox.tasks import send_queued_mail


def build_mail(
    *,
    recipient: User,
    template_prefix: str,
    context: dict[str, str] | None = None,
    outlives_account: bool = False,
) -> QueuedMail:
    return QueuedMail(
        recipient=None if outlives_account else recipient,
        email=recipient.email,
        language=recipient.language,
        template_prefix=template_prefix,
        context=context or {},
    )


def queue_mails(mails: Iterable[QueuedMail]) -> None:
    """Store e-mails in the caller's transaction, so that no Redis or SMTP outage loses them."""
    QueuedMail.objects.bulk_create(mails)
    run_after_commit(send_queued_mail.delay)
