from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest import mock

import pytest
from django.core.mail.backends.locmem import EmailBackend
from django.utils import timezone

from chorong.accounts.tests.factories import GuardianFactory
from chorong.common.tests.helpers import run_concurrently
from chorong.outbox.models import QueuedMail
from chorong.outbox.services import build_mail, queue_mails
from chorong.outbox.tasks import send_queued_mail


def queue_notice(recipient, change="confirmed"):
    mail = build_mail(
        recipient=recipient,
        template_prefix="appointments/email/guardian",
        context={"change": change},
    )
    queue_mails([mail])


def run_with_error(error):
    """Run the job with a mail server that fails the first delivery and accepts the others."""
    with mock.patch.object(EmailBackend, "send_messages", side_effect=[error, 1, 1]) as send:
        send_queued_mail()
    return send.call_count


def test_sent_mail_leaves_no_row(guardian, mailoutbox):
    queue_notice(guardian)

    send_queued_mail()

    assert [message.to for message in mailoutbox] == [[guardian.email]]
    assert not QueuedMail.objects.exists()


def test_mail_is_sent_in_order_after_an_outage(guardian, mailoutbox):
    queue_notice(guardian, "confirmed")
    queue_notice(guardian, "clinicDeclined")
    run_with_error(ConnectionRefusedError())

    send_queued_mail()

    assert [message.subject for message in mailoutbox] == [
        "Your appointment is confirmed",
        "The clinic could not take your appointment",
    ]


def test_outage_ends_the_run_at_the_first_mail(guardian):
    queue_notice(guardian)
    queue_notice(GuardianFactory())

    assert run_with_error(TimeoutError()) == 1


def test_refused_address_blocks_only_its_own_mail(guardian):
    for recipient in (guardian, guardian, GuardianFactory()):
        queue_notice(recipient)

    run_with_error(SMTPRecipientsRefused({}))

    assert [mail.recipient for mail in QueuedMail.objects.all()] == [guardian, guardian]


def test_unsent_mail_is_deleted_after_3_days(guardian, time_machine):
    queue_notice(guardian)
    time_machine.move_to(timezone.now() + timedelta(days=3))

    run_with_error(TimeoutError())

    assert not QueuedMail.objects.exists()


def test_deactivated_user_gets_no_mail(db, mailoutbox):
    queue_notice(GuardianFactory(is_active=False))

    send_queued_mail()

    assert mailoutbox == []


def test_unsent_mail_is_deleted_with_the_account(guardian):
    queue_notice(guardian)

    guardian.delete()

    assert not QueuedMail.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_each_mail_once(guardian, mailoutbox):
    with mock.patch.object(send_queued_mail, "delay"):
        for _ in range(3):
            queue_notice(guardian)

    run_concurrently([send_queued_mail] * 4)

    assert len(mailoutbox) == 3
