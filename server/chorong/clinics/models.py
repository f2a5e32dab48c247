from datetime import date, datetime, time, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import ArrayField, DateTimeRangeField, RangeOperators
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import F, Func, Q

from chorong.common.models import UuidModel

CLINIC_TIME_ZONE = ZoneInfo("Asia/Seoul")
MIN_BOOKING_LEAD_TIME = timedelta(hours=3)

# Bounding box of South Korea, islands included (WGS84 degrees).
MIN_LATITUDE, MAX_LATITUDE = 33.0, 38.7
MIN_LONGITUDE, MAX_LONGITUDE = 124.5, 132.0


class District(models.Model):
    """A Korean si, gun or gu, keyed by its Ministry of the Interior and Safety code."""

    code = models.CharField(primary_key=True, max_length=5)
    province_ko = models.CharField("province", max_length=20)
    province_en = models.CharField(max_length=40)
    name_ko = models.CharField(max_length=20)
    name_en = models.CharField(max_length=40)
    latitude = models.FloatField()
    longitude = models.FloatField()

    class Meta:
        ordering = ("code",)

    def __str__(self) -> str:
        return f"{self.province_ko} {self.name_ko}"


class Specialty(models.TextChoices):
    GENERAL = "general", "General ophthalmology"
    STRABISMUS = "strabismus", "Strabismus"
    AMBLYOPIA = "amblyopia", "Amblyopia"
    MYOPIA_CONTROL = "myopiaControl", "Myopia control"
    RETINA = "retina", "Retina"
    CORNEA = "cornea", "Cornea"
    GLAUCOMA = "glaucoma", "Glaucoma"
    OCULOPLASTICS = "oculoplastics", "Oculoplastics"


def get_default_specialties() -> list[str]:
    return [Specialty.GENERAL.value]


class Clinic(UuidModel):
    name = models.CharField(max_length=100)
    district = models.ForeignKey(District, on_delete=models.PROTECT, related_name="clinics")
    address = models.CharField(max_length=200)
    phone = models.CharField(max_length=20, blank=True)
    latitude = models.FloatField(
        validators=[MinValueValidator(MIN_LATITUDE), MaxValueValidator(MAX_LATITUDE)]
    )
    longitude = models.FloatField(
        validators=[MinValueValidator(MIN_LONGITUDE), MaxValueValidator(MAX_LONGITUDE)]
    )
    specialties = ArrayField(
        models.CharField(max_length=20, choices=Specialty), default=get_default_specialties
    )
    pediatric = models.BooleanField(
        default=False, help_text="Listed first to families whose result is Refer."
    )
    active = models.BooleanField(
        default=True, help_text="An inactive clinic is not listed and takes no new bookings."
    )
    hira_code = models.CharField("HIRA code", max_length=120, blank=True, editable=False)
    # Field values of the last import. A field that differs from them was edited by the operator.
    imported_values = models.JSONField(default=dict, editable=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["hira_code"], condition=~Q(hira_code=""), name="clinic_hira_code_unique"
            ),
        )

    def __str__(self) -> str:
        return self.name


class SlotQuerySet(models.QuerySet["Slot"]):
    def filter_bookable(self, now: datetime) -> Self:
        return self.filter(taken=False, starts_at__gte=now + MIN_BOOKING_LEAD_TIME)

    def filter_dates(self, start_date: date, end_date: date) -> Self:
        """Return the slots that start from `start_date` through `end_date` in CLINIC_TIME_ZONE."""
        return self.filter(
            starts_at__range=(
                datetime.combine(start_date, time.min, CLINIC_TIME_ZONE),
                datetime.combine(end_date, time.max, CLINIC_TIME_ZONE),
            )
        )


class Slot(UuidModel):
    clinic = models.ForeignKey(
        Clinic, on_delete=models.CASCADE, related_name="slots", db_index=False
    )
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    taken = models.BooleanField(default=False)

    objects = SlotQuerySet.as_manager()

    class Meta:
        indexes = (models.Index(fields=["clinic", "starts_at"], name="slot_clinic_starts_at"),)
        constraints = (
            models.CheckConstraint(
                condition=Q(ends_at__gt=F("starts_at")), name="slot_ends_after_start"
            ),
            ExclusionConstraint(
                name="slot_no_overlap",
                expressions=[
                    ("clinic", RangeOperators.EQUAL),
                    (
                        Func(
                            "starts_at",
                            "ends_at",
                            function="TSTZRANGE",
                            output_field=DateTimeRangeField(),
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
            ),
        )

    def __str__(self) -> str:
        return f"{self.starts_at.astimezone(CLINIC_TIME_ZONE):%Y-%m-%d %H:%M}"

    @property
    def duration_min(self) -> int:
        return (self.ends_at - self.starts_at) // timedelta(minutes=1)
