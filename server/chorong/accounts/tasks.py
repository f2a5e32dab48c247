from celery import shared_task
from django.utils import timezone

from chorong.accounts.models import Session, SignInCode


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now, window_ends_at__lte=now).delete()
    Session.objects.filter(expires_at__lte=now).delete()
