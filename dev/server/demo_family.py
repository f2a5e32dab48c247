"""An invented family whose history is scored by the real services."""

from uuid import uuid4

import time_machine
from dateutil.relativedelta import relativedelta
from django.utils import timezone

from chorong.accounts.models import Language, Region, User
from chorong.accounts.sign_in import SignUp, create_guardian
from chorong.children.models import Child, Sex
from chorong.children.services import create_child
from chorong.screenings.tests.factories import run_screening

DEMO_GUARDIAN_EMAIL = "parent@example.com"
MAPO_DISTRICT_CODE = "11440"

# (days ago, right acuity, left acuity)
WORSENING_HISTORY = [
    (730, 0.8, 0.8),
    (548, 0.9, 0.8),
    (366, 1.0, 0.9),
    (185, 0.9, 0.9),
    (4, 0.6, 0.9),
]
IMPROVING_HISTORY = [(355, 0.5, 0.6), (172, 0.7, 0.7)]


def create_demo_family() -> User:
    guardian = create_guardian(
        email=DEMO_GUARDIAN_EMAIL,
        sign_up=SignUp(region=Region.KR, time_zone="Asia/Seoul", language=Language.ENGLISH),
    )
    guardian.district_id = MAPO_DISTRICT_CODE
    guardian.save()

    older_child = _create_child(guardian, "Seo-yeon", Sex.FEMALE, relativedelta(years=7, months=3))
    younger_child = _create_child(guardian, "Ha-jun", Sex.MALE, relativedelta(years=4, months=7))
    _create_history(older_child, WORSENING_HISTORY)
    _create_history(younger_child, IMPROVING_HISTORY)
    return guardian


def _create_child(guardian: User, name: str, sex: Sex, age: relativedelta) -> Child:
    birth_date = timezone.localdate() - age
    fields = {"name": name, "sex": sex, "birth_date": birth_date, "wears_glasses": False}
    return create_child(guardian=guardian, child_id=uuid4(), fields=fields)


def _create_history(child: Child, history: list[tuple[int, float, float]]) -> None:
    for days_ago, right_acuity, left_acuity in history:
        with time_machine.travel(timezone.now() - relativedelta(days=days_ago)):
            run_screening(child, right_acuity, left_acuity)
