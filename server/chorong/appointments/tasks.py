from celery import shared_task

from chorong.appointments.services import expiry


@shared_task
def expire_unanswered_appointments() -> None:
    expiry.expire_unanswered_appointments()


@shared_task
def complete_finished_appointments() -> None:
    expiry.complete_finished_appointments()
