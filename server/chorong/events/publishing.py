"""Messages to open WebSockets, sent after the commit.

An event carries only a type and an id; the app refetches what changed.
"""

from collections.abc import Iterable
from uuid import UUID

from chorong.common.after_commit import GroupMessage, publish_after_commit


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_clinic_group(clinic_id: UUID) -> str:
    return f"clinic.{clinic_id}"


def build_appointment_messages(
    *, appointment_id: UUID, guardian_id: UUID, clinic_id: UUID
) -> list[GroupMessage]:
    return [
        _build_message(group, "appointment.changed", appointment_id)
        for group in (get_user_group(guardian_id), get_clinic_group(clinic_id))
    ]


def publish_slots_changed(*, clinic_ids: Iterable[UUID]) -> None:
    publish_after_commit(
        [
            _build_message(get_clinic_group(clinic_id), "slots.changed", clinic_id)
            for clinic_id in clinic_ids
        ]
    )


def _build_message(group: str, event_type: str, object_id: UUID) -> GroupMessage:
    return group, {"type": "forward.event", "event": {"type": event_type, "id": str(object_id)}}
