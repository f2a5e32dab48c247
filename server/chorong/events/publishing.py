"""Messages to open WebSockets, sent after the commit.

An event carries only a type and an id; the app refetches what changed.
"""

from uuid import UUID

from chorong.common.after_commit import publish_after_commit


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_clinic_group(clinic_id: UUID) -> str:
    return f"clinic.{clinic_id}"


def publish_appointment_changed(
    *, appointment_id: UUID, guardian_id: UUID, clinic_id: UUID
) -> None:
    for group in (get_user_group(guardian_id), get_clinic_group(clinic_id)):
        _publish_event(group, "appointment.changed", appointment_id)


def publish_slots_changed(*, clinic_id: UUID) -> None:
    _publish_event(get_clinic_group(clinic_id), "slots.changed", clinic_id)


def _publish_event(group: str, event_type: str, object_id: UUID) -> None:
    event = {"type": event_type, "id": str(object_id)}
    publish_after_commit(group, {"type": "forward.event", "event": event})
