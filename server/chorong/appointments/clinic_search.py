"""Which clinics a family is shown, and in which order.

Distance is the only ranking criterion: Korea's Medical Service Act forbids paid referral.
"""

import math
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, QuerySet
from django.db.models.expressions import Combinable
from django.db.models.functions import ASin, Cos, Power, Radians, Sin, Sqrt
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework import status

from chorong.accounts.models import Region, User
from chorong.clinics.models import Clinic, District, Slot
from chorong.common.errors import ApiError, ConflictError, ErrorCode
from chorong.screenings.choices import Outcome
from chorong.screenings.services import get_guardian_tests

EARTH_RADIUS_KM = 6371.0
NEXT_SLOT_COUNT = 6


def check_booking_region(guardian: User) -> None:
    if guardian.region != Region.KR:
        raise ApiError(
            ErrorCode.REGION_NOT_SUPPORTED,
            "Booking is available in Korea only",
            status_code=status.HTTP_403_FORBIDDEN,
        )


def get_visible_clinics(user: User) -> QuerySet[Clinic]:
    if user.clinic_id is not None:
        return Clinic.objects.filter(id=user.clinic_id)
    check_booking_region(user)
    return Clinic.objects.filter(active=True)


def search_clinics(
    *, guardian: User, test_id: UUID | None = None, pediatric: bool | None = None
) -> QuerySet[Clinic]:
    """Return active clinics, nearest first, each with `distance_km` and `next_slot_ids`.

    When `pediatric` is None, a Refer result selects pediatric clinics and any other selects all.
    """
    clinics = get_visible_clinics(guardian).defer("imported_values")
    if guardian.district is None:
        raise ConflictError(
            ErrorCode.DISTRICT_REQUIRED, "Set district on /me before listing clinics."
        )
    if test_id:
        test = get_object_or_404(get_guardian_tests(guardian), id=test_id)
        if pediatric is None and test.outcome == Outcome.REFER:
            pediatric = True

    if pediatric is not None:
        clinics = clinics.filter(pediatric=pediatric)
    distance_km = _build_central_angle(guardian.district) * EARTH_RADIUS_KM
    bookable_slots = Slot.objects.filter(clinic=OuterRef("id")).filter_bookable(timezone.now())
    next_slot_ids = bookable_slots.order_by("starts_at").values("id")[:NEXT_SLOT_COUNT]
    return (
        clinics.annotate(distance_km=distance_km, next_slot_ids=ArraySubquery(next_slot_ids))
        .order_by("distance_km", "id")
        .select_related("district")
    )


def attach_next_slots(clinics: Sequence[Any]) -> None:
    """Set `next_slots` on a page of search_clinics().

    A sliced Prefetch would number every free slot of these clinics to keep six of each.
    """
    slots = Slot.objects.in_bulk([slot_id for row in clinics for slot_id in row.next_slot_ids])
    for clinic in clinics:
        # A coordinator can delete a slot between the two queries.
        clinic.next_slots = [slots[slot_id] for slot_id in clinic.next_slot_ids if slot_id in slots]


def _build_central_angle(origin: District) -> Combinable:
    """Build the haversine formula for the angle between `origin` and a clinic, in radians."""
    latitude_term = Power(Sin(Radians(F("latitude") - origin.latitude) / 2), 2)
    longitude_term = Power(Sin(Radians(F("longitude") - origin.longitude) / 2), 2)
    cosine_product = Cos(Radians("latitude")) * math.cos(math.radians(origin.latitude))
    return 2 * ASin(Sqrt(latitude_term + cosine_product * longitude_term))
