from decimal import Decimal
from io import BytesIO
from uuid import uuid4

import factory
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone
from djangorestframework_camel_case.util import underscoreize
from PIL import Image

from chorong.children.tests.factories import ChildFactory
from chorong.common.serializers import validate_input
from chorong.screenings.choices import Eye, EyeCovered, Outcome, VisionTestStatus
from chorong.screenings.completion import complete_test
from chorong.screenings.models import FRAME_RETENTION, EyeCheckFrame, VisionTest
from chorong.screenings.request_serializers import RecordTrialsSerializer
from chorong.screenings.services import start_test
from chorong.screenings.trials import record_trials

DIRECTIONS = ("up", "right", "down", "left", "up")
DISTANCES_M = (2.94, 3.0, 3.02, 3.07, 2.98)


class VisionTestFactory(factory.django.DjangoModelFactory):
    """A test in progress."""

    class Meta:
        model = VisionTest

    child = factory.SubFactory(ChildFactory)
    with_glasses = False
    age_years = 6


class CompletedTestFactory(VisionTestFactory):
    """A stored result without trials. run_screening makes one by the rules."""

    status = VisionTestStatus.COMPLETED
    finished_at = factory.LazyFunction(timezone.now)
    right_acuity = Decimal("0.8")
    left_acuity = Decimal("0.8")
    right_correct_counts = factory.LazyFunction(lambda: [5] * 8 + [2])
    left_correct_counts = factory.LazyFunction(lambda: [5] * 8 + [2])
    outcome = Outcome.NORMAL
    min_distance_m = 2.94
    max_distance_m = 3.07
    next_due_date = factory.SelfAttribute("child.next_due_date")


class EyeCheckFrameFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = EyeCheckFrame
        skip_postgeneration_save = True

    test = factory.SubFactory(CompletedTestFactory)
    eye = Eye.RIGHT
    face_found = True
    eye_covered = EyeCovered.LEFT
    captured_at = factory.LazyFunction(timezone.now)
    expires_at = factory.LazyAttribute(lambda frame: frame.captured_at + FRAME_RETENTION)
    is_stored = True

    @factory.post_generation
    def write_file(self, create, extracted):
        default_storage.save(self.storage_key, ContentFile(build_jpeg()))


def build_jpeg(size=(120, 160), **save_options):
    output = BytesIO()
    Image.new("RGB", size, "gray").save(output, "JPEG", **save_options)
    return output.getvalue()


def build_level(eye, level, correct_count=5):
    """Return the five trials of one level, as the API takes them."""
    return [
        {
            "id": str(uuid4()),
            "eye": eye,
            "level": level,
            "direction": direction,
            "answer": direction if index < correct_count else "unsure",
            "distanceM": DISTANCES_M[index],
        }
        for index, direction in enumerate(DIRECTIONS)
    ]


def build_trials(right_acuity, left_acuity):
    """Return trials that pass each level up to the acuity, then get 2 of 5 at the next one."""
    trials = []
    for eye, acuity in (("R", right_acuity), ("L", left_acuity)):
        passed_level_count = int(acuity * 10)
        for index in range(1, min(passed_level_count + 1, 10) + 1):
            trials += build_level(eye, index / 10, 5 if index <= passed_level_count else 2)
    return trials


def run_screening(child, right_acuity, left_acuity, *, with_glasses=False, **fields):
    """Start, answer and complete a test through the services."""
    guardian = child.guardian
    test = start_test(
        guardian=guardian,
        test_id=uuid4(),
        child_id=child.id,
        fields={"with_glasses": with_glasses, **fields},
    )
    body = underscoreize({"trials": build_trials(right_acuity, left_acuity)})
    record_trials(
        guardian=guardian, test_id=test.id, **validate_input(RecordTrialsSerializer, body)
    )
    return complete_test(guardian=guardian, test_id=test.id)
