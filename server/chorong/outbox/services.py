from chorong.accounts.models import User
from chorong.common.after_commit import run_after_commit
from chorong.outbox.models import QueuedMail
from chorong.outbox.tasks import send_queued_mail


def queue_mail(
    *,
    recipient: User,
    template_prefix: str,
    context: dict[str, str] | None = None,
    outlives_account: bool = False,
) -> None:
    """Store an e-mail in the caller's transaction, so that no Redis or SMTP outage loses it."""
    QueuedMail.objects.create(
        recipient=None if outlives_account else recipient,
        email=recipient.email,
        language=recipient.language,
        template_prefix=template_prefix,
        context=context or {},
    )
    run_after_commit(send_queued_mail.delay)
