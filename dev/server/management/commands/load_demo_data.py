from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from chorong.accounts.models import User
from dev.server.demo_appointments import create_demo_appointments
from dev.server.demo_clinics import create_demo_clinics
from dev.server.demo_family import DEMO_GUARDIAN_EMAIL, create_demo_family


class Command(BaseCommand):
    help = "Load the demo clinics and the demo family, unless they exist."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        create_demo_clinics()
        if not User.objects.filter(email=DEMO_GUARDIAN_EMAIL).exists():
            create_demo_appointments(create_demo_family())
