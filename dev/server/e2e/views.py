"""What e2e/support needs and the app's own API does not offer."""

from datetime import timedelta
from mailbox import Maildir

import time_machine
from django.conf import settings
from django.core.cache import cache
from django.db import connection
from django.utils import timezone
from django.utils.module_loading import import_string
from rest_framework.request import Request
from rest_framework.response import Response

from chorong.accounts.models import SignInCode, User
from chorong.children.models import Child
from chorong.clinics.models import Clinic, District
from chorong.clinics.tests.factories import ClinicFactory
from chorong.common.roles import Role
from chorong.common.views import PublicView
from chorong.screenings.serializers import VisionTestSerializer
from chorong.screenings.tests.factories import run_screening
from dev.server.mail_catcher import MAIL_DIRECTORY, decode_mail


class ResetView(PublicView):
    def post(self, request: Request) -> Response:
        """Delete everything except the districts, which a migration loads."""
        tables = ", ".join(model._meta.db_table for model in (User, Clinic, SignInCode))
        with connection.cursor() as cursor:
            cursor.execute(f"TRUNCATE {tables} CASCADE")
        cache.clear()
        Maildir(MAIL_DIRECTORY).clear()
        return Response()


class MailView(PublicView):
    def post(self, request: Request) -> Response:
        """Remove and return the mail to `email`, oldest first."""
        maildir = Maildir(MAIL_DIRECTORY)
        mails = []
        for key, message in sorted(maildir.items(), key=lambda item: item[1].get_date()):
            mail = decode_mail(message)
            if mail["to"] == dict(request.data)["email"]:
                mails.append(mail)
                maildir.remove(key)
        return Response(mails)


class ClinicView(PublicView):
    def post(self, request: Request) -> Response:
        """Create a clinic at the center of its district, with one coordinator."""
        fields = dict(request.data)
        email = fields.pop("coordinator_email")
        language = fields.pop("language")
        district = District.objects.get(code=fields.pop("district"))
        clinic = ClinicFactory.create(district=district, **fields)
        User.objects.create_user(email, role=Role.COORDINATOR, clinic=clinic, language=language)
        return Response({"id": clinic.id})


class CompletedTestView(PublicView):
    def post(self, request: Request) -> Response:
        """Run a whole test through the scoring services, `days_ago` days in the past."""
        fields = dict(request.data)
        child = Child.objects.get(id=fields.pop("child_id"))
        with time_machine.travel(timezone.now() - timedelta(days=fields.pop("days_ago", 0))):
            test = run_screening(child, **fields)
        return Response(VisionTestSerializer(test).data)


class ScheduledJobView(PublicView):
    def post(self, request: Request, name: str) -> Response:
        run_task = import_string(str(settings.CELERY_BEAT_SCHEDULE[name]["task"]))
        run_task()
        return Response()
