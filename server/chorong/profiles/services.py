from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Prefetch, QuerySet

from chorong.accounts.models import User
from chorong.children.models import Child
from chorong.children.reminders import reschedule_due_reminders
from chorong.children.services import lock_child, update_child
from chorong.screenings.completion import rescore_tests
from chorong.screenings.models import VisionTest


def get_children_with_latest_test(guardian: User) -> QuerySet[Child]:
    tests = VisionTest.objects.filter_completed().order_by("child_id", "-finished_at")
    latest_tests = Prefetch("tests", tests.distinct("child_id"), to_attr="latest_completed_tests")
    return guardian.children.prefetch_related(latest_tests).order_by("created_at", "id")


@transaction.atomic
def update_user(*, user: User, fields: dict[str, Any]) -> None:
    previous_time_zone = user.time_zone
    for name, value in fields.items():
        setattr(user, name, value)
    user.save(update_fields=list(fields))

    if user.time_zone != previous_time_zone:
        for child in user.children.select_for_update(no_key=True).order_by("id"):
            reschedule_due_reminders(child=child)


@transaction.atomic
def update_child_and_results(*, guardian: User, child_id: UUID, fields: dict[str, Any]) -> None:
    previous_birth_date = lock_child(guardian=guardian, child_id=child_id).birth_date
    child = update_child(guardian=guardian, child_id=child_id, fields=fields)
    if child.birth_date != previous_birth_date:
        rescore_tests(child=child)
