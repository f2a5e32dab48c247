from typing import Any

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import RetrieveAPIView

from chorong.accounts.authentication import get_request_user
from chorong.accounts.views import GuardianView
from chorong.appointments.clinic_search import (
    attach_next_slots,
    get_visible_clinics,
    search_clinics,
)
from chorong.appointments.serializers.clinics import ClinicQuerySerializer, NearbyClinicSerializer
from chorong.appointments.serializers.slots import SlotQuerySerializer
from chorong.appointments.views.base import CardPagination
from chorong.clinics.models import Clinic, Slot
from chorong.clinics.serializers import ClinicSerializer, SlotSerializer
from chorong.common.serializers import validate_input
from chorong.common.views import ListView


@extend_schema_view(
    get=extend_schema(operation_id="list_clinics", parameters=[ClinicQuerySerializer])
)
class ClinicListView(GuardianView, ListView[Clinic]):
    """Active eye clinics, nearest to the guardian's district first.

    403 `region_not_supported` outside Korea; 409 `district_required` with no district.
    """

    serializer_class = NearbyClinicSerializer
    pagination_class = CardPagination

    def get_queryset(self) -> QuerySet[Clinic]:
        # In a QueryDict, DRF reads an omitted boolean as false.
        query = validate_input(ClinicQuerySerializer, self.request.query_params.dict())
        return search_clinics(guardian=self.guardian, **query)

    def paginate_queryset(self, queryset: Any) -> Any:
        page = super().paginate_queryset(queryset) or []
        attach_next_slots(page)
        return page


@extend_schema_view(get=extend_schema(operation_id="get_clinic"))
class ClinicDetailView(RetrieveAPIView[Clinic]):
    """An active clinic for a guardian in Korea, or a coordinator's own clinic."""

    serializer_class = ClinicSerializer
    lookup_url_kwarg = "clinic_id"

    def get_queryset(self) -> QuerySet[Clinic]:
        return get_visible_clinics(get_request_user(self.request)).select_related("district")


@extend_schema_view(
    get=extend_schema(operation_id="list_free_slots", parameters=[SlotQuerySerializer])
)
class FreeSlotListView(ListView[Slot]):
    """The slots that can be booked or proposed, soonest first: free and at least 3 h away."""

    serializer_class = SlotSerializer

    def get_queryset(self) -> QuerySet[Slot]:
        query = validate_input(SlotQuerySerializer, self.request.query_params)
        clinics = get_visible_clinics(get_request_user(self.request))
        clinic = get_object_or_404(clinics.only("id"), id=self.kwargs["clinic_id"])
        slots = Slot.objects.filter(clinic=clinic).filter_bookable(timezone.now())
        if day := query.get("date"):
            slots = slots.filter_dates(day, day)
        return slots.order_by("starts_at")
