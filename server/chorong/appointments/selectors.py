"""Queries of appointments, and the rules on who may see which."""

from datetime import timedelta

from django.db import models
from django.db.models import Q, QuerySet
from django.utils import timezone

from chorong.accounts.models import User
from chorong.appointments.models import (
    OPEN_STATUSES,
    SLOT_HOLDING_STATUSES,
    Appointment,
    AppointmentStatus,
)
from chorong.common.roles import Role
from chorong.screenings.models import EyeCheckFrame

# How long after an appointment's time its clinic can still read it.
CLINIC_ACCESS_PERIOD = timedelta(days=30)


class AppointmentFilter(models.TextChoices):
    REQUESTS = "requests"
    UPCOMING = "upcoming"
    PAST = "past"


def get_visible_appointments(user: User) -> QuerySet[Appointment]:
    if user.role == Role.COORDINATOR:
        return Appointment.objects.filter(
            clinic=user.clinic_id, starts_at__gt=timezone.now() - CLINIC_ACCESS_PERIOD
        )
    return Appointment.objects.filter(child__guardian=user)


def join_related_rows(appointments: QuerySet[Appointment]) -> QuerySet[Appointment]:
    """Join what AppointmentSerializer reads."""
    return appointments.select_related("child__guardian", "test", "clinic__district").defer(
        "clinic__imported_values"
    )


def list_appointments(
    *, user: User, appointment_filter: str | None = None, search: str = ""
) -> QuerySet[Appointment]:
    """Return the soonest first, except for the past, where the latest is first."""
    appointments = join_related_rows(get_visible_appointments(user))
    if search:
        appointments = appointments.filter(
            Q(child__name__icontains=search)
            | Q(child__guardian__email__icontains=search)
            | Q(contact_phone__contains=search)
            | Q(note__icontains=search)
        )

    is_request = Q(status=AppointmentStatus.REQUESTED)
    is_current = Q(status__in=OPEN_STATUSES)
    if user.role == Role.GUARDIAN:
        # A decline stays in view until its time, so that the guardian sees it and books again.
        is_current |= Q(status=AppointmentStatus.DECLINED, starts_at__gt=timezone.now())

    if appointment_filter == AppointmentFilter.PAST:
        return appointments.exclude(is_current).order_by("-starts_at", "id")
    if appointment_filter == AppointmentFilter.REQUESTS:
        appointments = appointments.filter(is_request)
    elif appointment_filter == AppointmentFilter.UPCOMING:
        # A coordinator's requests have a tab of their own.
        is_coordinator = user.role == Role.COORDINATOR
        appointments = appointments.filter(
            is_current & ~is_request if is_coordinator else is_current
        )
    return appointments.order_by("starts_at", "id")


def get_shared_photos(appointment: Appointment) -> QuerySet[EyeCheckFrame]:
    """Return the attached test's photos. Declining or cancelling ends the sharing."""
    if not appointment.share_photos or appointment.status not in SLOT_HOLDING_STATUSES:
        return EyeCheckFrame.objects.none()
    return EyeCheckFrame.objects.filter_available().filter(test=appointment.test_id)
