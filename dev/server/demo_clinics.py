"""Invented clinics with free slots, a coordinator, and an operator."""

from datetime import time, timedelta

from django.utils import timezone

from chorong.accounts.models import Language, User
from chorong.appointments.services.slots import WeeklyPattern, create_weekly_slots
from chorong.clinics.models import CLINIC_TIME_ZONE, Clinic, District, Specialty
from chorong.common.roles import Role

DEMO_COORDINATOR_EMAIL = "coordinator@example.com"
DEMO_OPERATOR_EMAIL = "operator@example.com"
DEMO_OPERATOR_PASSWORD = "chorong-operator"  # noqa: S105
SCHEDULED_DAY_COUNT = 28
DEGREES_PER_KM = 1 / 111

EVERY_DAY = (1, 2, 3, 4, 5, 6, 7)
FULL_DAY = ((time(9, 30), time(12, 30)), (time(14), time(17, 30)))
MORNING = ((time(9), time(12)),)
AFTERNOON = ((time(14), time(18)),)

# (name, district code, km north of its centre, pediatric, specialties, weekdays, opening hours)
# The first is the demo coordinator's, and the nearest to the demo family.
DEMO_CLINICS = (
    ("예시 맑은눈안과", "11440", 0.8, True, ["amblyopia", "strabismus"], EVERY_DAY, FULL_DAY),
    ("예시 새봄안과", "11410", 0.3, True, ["strabismus", "myopiaControl"], (2, 4, 6), FULL_DAY),
    ("예시 한빛안과", "11170", -0.4, True, ["general", "amblyopia"], (1, 3, 5), MORNING),
    ("예시 밝은길안과", "11440", -1.6, False, ["general", "cornea"], (1, 2, 3, 4, 5), AFTERNOON),
    ("예시 푸른숲안과", "11380", 0.5, True, ["general"], (), ()),
    ("예시 중앙안과", "11140", 0.6, False, ["general", "retina"], (1, 2, 4, 5), MORNING),
    ("예시 아이사랑안과", "11680", 0.9, True, ["myopiaControl"], (1, 3, 6), FULL_DAY),
    ("예시 분당샘안과", "41135", 1.2, False, ["general", "glaucoma"], (2, 3, 4), AFTERNOON),
    ("예시 바다안과", "26350", 0.7, True, ["general", "strabismus"], (1, 2, 3, 4, 5), MORNING),
)


def create_demo_clinics() -> None:
    """Create what is missing, and extend each schedule to SCHEDULED_DAY_COUNT days from today."""
    clinics = []
    for index, row in enumerate(DEMO_CLINICS, start=1):
        name, district_code, offset_km, pediatric, specialties, weekdays, time_ranges = row
        district = District.objects.get(code=district_code)
        clinic, _ = Clinic.objects.get_or_create(
            hira_code=f"DEMO{index}",
            defaults={
                "name": name,
                "district": district,
                "address": f"{district} 예시로 {index * 11}, {index % 4 + 2}층",
                "phone": f"02-000-{index:04}",
                "latitude": round(district.latitude + offset_km * DEGREES_PER_KM, 5),
                "longitude": district.longitude,
                "pediatric": pediatric,
                "specialties": [Specialty(code) for code in specialties],
            },
        )
        _extend_schedule(clinic, weekdays, time_ranges)
        clinics.append(clinic)

    if not User.objects.filter(email=DEMO_COORDINATOR_EMAIL).exists():
        User.objects.create_user(
            DEMO_COORDINATOR_EMAIL,
            role=Role.COORDINATOR,
            clinic=clinics[0],
            language=Language.ENGLISH,
        )
    if not User.objects.filter(email=DEMO_OPERATOR_EMAIL).exists():
        User.objects.create_superuser(DEMO_OPERATOR_EMAIL, DEMO_OPERATOR_PASSWORD)


def _extend_schedule(
    clinic: Clinic, weekdays: tuple[int, ...], time_ranges: tuple[tuple[time, time], ...]
) -> None:
    today = timezone.localdate(timezone=CLINIC_TIME_ZONE)
    last_slot = clinic.slots.order_by("starts_at").last()
    start_date = (
        timezone.localdate(last_slot.starts_at, CLINIC_TIME_ZONE) + timedelta(days=1)
        if last_slot
        else today
    )
    pattern = WeeklyPattern(
        weekdays=weekdays,
        time_ranges=time_ranges,
        duration_min=30,
        start_date=start_date,
        end_date=today + timedelta(days=SCHEDULED_DAY_COUNT),
    )
    create_weekly_slots(clinic_id=clinic.id, pattern=pattern)
