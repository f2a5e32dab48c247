from collections.abc import Iterable

from chorong.accounts.models import User
from chorong.appointments.models import AccessedResource, AccessLogEntry, Appointment
from chorong.common.roles import Role


def log_coordinator_access(
    *, user: User, appointments: Iterable[Appointment], resource: AccessedResource
) -> None:
    """Record one entry per appointment. A guardian's reads of their own data are not recorded."""
    if user.role != Role.COORDINATOR:
        return
    AccessLogEntry.objects.bulk_create(
        AccessLogEntry(
            coordinator=user,
            clinic_id=appointment.clinic_id,
            appointment=appointment,
            resource=resource,
        )
        for appointment in appointments
    )
