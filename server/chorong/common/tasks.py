from celery import shared_task

from chorong.common.mail import send_templated_mail


@shared_task(autoretry_for=(OSError,), retry_backoff=60, retry_backoff_max=1800, max_retries=24)
def deliver_mail(*, template_prefix: str, email: str, language: str) -> None:
    """Send a mail in the background, and retry for some hours while the mail server is down."""
    send_templated_mail(template_prefix=template_prefix, email=email, language=language)
