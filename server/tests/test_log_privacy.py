"""No name, e-mail address, token or image reaches the server's log."""

import logging
from io import StringIO
from smtplib import SMTPRecipientsRefused
from unittest import mock

import pytest
from django.db import transaction

from chorong.accounts.sessions import create_session
from chorong.children.models import Child
from chorong.common.log_formatting import RedactingFormatter
from chorong.outbox.tasks import send_queued_mail
from chorong.screenings.tests.requests import analyze_frame

CHILD_NAME = "Seo-yeon"


@pytest.fixture
def log_output():
    """The text that the configured console handler writes."""
    [handler] = [handler for handler in logging.root.handlers if handler.name == "console"]
    assert isinstance(handler.formatter, RedactingFormatter)
    output = StringIO()
    previous_stream = handler.setStream(output)
    yield output
    handler.setStream(previous_stream)


@pytest.fixture
def refuse_mail(monkeypatch):
    def refuse_recipients(message):
        raise SMTPRecipientsRefused({message.to[0]: (550, f"{CHILD_NAME} is unknown".encode())})

    monkeypatch.setattr("django.core.mail.EmailMessage.send", refuse_recipients)


def test_database_error_does_not_quote_the_row(log_output, guardian_client, child, monkeypatch):
    @transaction.atomic
    def violate_constraint(guardian):
        Child.objects.update(name=CHILD_NAME, cycle_months=5)

    monkeypatch.setattr("chorong.profiles.views.export_account", violate_constraint)
    guardian_client.raise_request_exception = False

    guardian_client.get("/me/export")

    assert "IntegrityError" in log_output.getvalue()
    assert "violate_constraint" in log_output.getvalue()
    assert CHILD_NAME not in log_output.getvalue()


def test_refused_sign_in_mail_does_not_name_the_address(
    log_output, anonymous_client, guardian, refuse_mail
):
    anonymous_client.post("/auth/code", {"email": guardian.email})

    assert "SMTPRecipientsRefused" in log_output.getvalue()
    assert guardian.email not in log_output.getvalue()


def test_failed_task_does_not_quote_its_exception(log_output):
    with mock.patch("chorong.outbox.tasks._delete_obsolete_mail", side_effect=KeyError(CHILD_NAME)):
        send_queued_mail.delay()

    assert "send_queued_mail" in log_output.getvalue()
    assert CHILD_NAME not in log_output.getvalue()


def test_analyzer_failure_does_not_quote_the_image(
    log_output, guardian_client, started_test, settings
):
    settings.FRAME_ANALYZER_CLASS = "chorong.screenings.tests.fakes.FailingAnalyzer"

    analyze_frame(guardian_client, started_test)

    assert "RuntimeError" in log_output.getvalue()
    assert "128, 128, 128" not in log_output.getvalue()


def test_access_log_drops_the_query_string(log_output):
    logging.getLogger("uvicorn.access").warning(
        '"%s %s HTTP/%s" %d', "GET", f"/appointments?search={CHILD_NAME}", "1.1", 200
    )

    assert '"GET /appointments?[redacted] HTTP/1.1" 200' in log_output.getvalue()


def test_address_and_token_in_a_message_are_redacted(log_output, guardian):
    access_token = create_session(user=guardian).access_token

    logging.getLogger("library").warning("%s sent %s", guardian.email, access_token)

    assert log_output.getvalue().endswith("[redacted] sent [redacted]\n")
