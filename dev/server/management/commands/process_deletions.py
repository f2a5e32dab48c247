from typing import Any

from django.core.management.base import BaseCommand

from chorong.privacy.tasks import process_deletion_requests


class Command(BaseCommand):
    help = "Run the daily deletion job now."

    def handle(self, *args: Any, **options: Any) -> None:
        process_deletion_requests()
