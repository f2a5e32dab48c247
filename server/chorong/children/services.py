from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chorong.accounts.models import User
from chorong.children.dates import compute_first_due_date, compute_next_due_date
from chorong.children.models import Child
from chorong.children.reminders import reschedule_due_reminders
from chorong.common.errors import IdConflictError


def lock_child(*, guardian: User, child_id: UUID) -> Child:
    """Lock and return the guardian's child. A child is locked before any of its tests."""
    return get_object_or_404(guardian.children.select_for_update(no_key=True), id=child_id)


@transaction.atomic
def create_child(*, guardian: User, child_id: UUID, fields: dict[str, Any]) -> Child:
    """Create a child. A retry with the same `child_id` updates it, so no edit is lost."""
    today = guardian.get_local_date(timezone.now())
    due_date = compute_first_due_date(birth_date=fields["birth_date"], today=today)
    child, is_created = Child.objects.get_or_create(
        id=child_id, defaults={**fields, "guardian": guardian, "next_due_date": due_date}
    )
    if child.guardian_id != guardian.id:
        raise IdConflictError
    if not is_created:
        return update_child(guardian=guardian, child_id=child_id, fields=fields)
    reschedule_due_reminders(child=child)
    return child


@transaction.atomic
def update_child(*, guardian: User, child_id: UUID, fields: dict[str, Any]) -> Child:
    child = lock_child(guardian=guardian, child_id=child_id)
    previous_schedule = (child.birth_date, child.cycle_months)
    for name, value in fields.items():
        setattr(child, name, value)
    child.save()
    if (child.birth_date, child.cycle_months) != previous_schedule:
        _reschedule_next_test(child)
    return child


def record_completed_test(*, child: Child, test_date: date, is_referred: bool) -> None:
    """Move the due date and its reminders. The caller holds the lock on `child`."""
    child.last_test_date = test_date
    child.is_referred = is_referred
    _reschedule_next_test(child)


def get_due_date(child: Child) -> date:
    """Return the current due date. An untested child stays due today and is never overdue."""
    if child.last_test_date is None:
        today = child.guardian.get_local_date(timezone.now())
        return compute_first_due_date(birth_date=child.birth_date, today=today)
    return compute_next_due_date(
        last_test_date=child.last_test_date,
        cycle_months=child.cycle_months,
        is_referred=child.is_referred,
    )


def _reschedule_next_test(child: Child) -> None:
    child.next_due_date = get_due_date(child)
    child.save()
    reschedule_due_reminders(child=child)
