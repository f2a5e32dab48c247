from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chorong.appointments import schedule
from chorong.appointments.serializers.slots import (
    CoordinatorStatisticsSerializer,
    DateRangeSerializer,
    NewSlotSerializer,
    ScheduleSlotSerializer,
    SlotDaySerializer,
    SlotQuerySerializer,
    WeeklyPatternResultSerializer,
    WeeklyPatternSerializer,
)
from chorong.appointments.services.slots import create_slot, create_weekly_slots, delete_slot
from chorong.appointments.views.base import get_request_clinic_id
from chorong.clinics.models import Slot
from chorong.clinics.serializers import SlotSerializer
from chorong.common.permissions import IsCoordinator
from chorong.common.serializers import serialize_output, validate_input
from chorong.common.views import ListView


class CoordinatorView(APIView):
    permission_classes = (IsCoordinator,)


@extend_schema_view(get=extend_schema(operation_id="list_slots", parameters=[SlotQuerySerializer]))
class SlotListView(CoordinatorView, ListView[Slot]):
    """The clinic's free and taken slots, soonest first."""

    serializer_class = ScheduleSlotSerializer

    def get_queryset(self) -> QuerySet[Slot]:
        query = validate_input(SlotQuerySerializer, self.request.query_params)
        return schedule.list_slots(get_request_clinic_id(self.request), query.get("date"))

    @extend_schema(
        operation_id="create_slot", request=NewSlotSerializer, responses={201: SlotSerializer}
    )
    def post(self, request: Request) -> Response:
        """Add one slot. 409 `slot_overlap` when it overlaps another."""
        values = validate_input(NewSlotSerializer, request.data)
        slot = create_slot(clinic_id=get_request_clinic_id(request), **values)
        return Response(serialize_output(SlotSerializer, slot), status=status.HTTP_201_CREATED)


class SlotDetailView(CoordinatorView):
    @extend_schema(operation_id="delete_slot", responses={204: None})
    def delete(self, request: Request, slot_id: UUID) -> Response:
        """Remove a free slot. 409 `slot_taken` when an appointment holds it."""
        delete_slot(clinic_id=get_request_clinic_id(request), slot_id=slot_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema_view(
    get=extend_schema(operation_id="list_slot_days", parameters=[DateRangeSerializer])
)
class SlotDayListView(CoordinatorView, ListView[Any]):
    """Slot counts of each day in Asia/Seoul that has a slot."""

    serializer_class = SlotDaySerializer

    def get_queryset(self) -> QuerySet[Slot, Any]:
        query = validate_input(DateRangeSerializer, self.request.query_params)
        return schedule.count_slots_by_day(get_request_clinic_id(self.request), **query)


class WeeklyPatternView(CoordinatorView):
    @extend_schema(
        operation_id="create_weekly_slots",
        request=WeeklyPatternSerializer,
        responses={201: WeeklyPatternResultSerializer},
    )
    def post(self, request: Request) -> Response:
        """Add the slots of a weekly pattern. A retry adds none twice."""
        values = validate_input(WeeklyPatternSerializer, request.data)
        result = create_weekly_slots(clinic_id=get_request_clinic_id(request), **values)
        return Response(
            serialize_output(WeeklyPatternResultSerializer, result), status=status.HTTP_201_CREATED
        )


class CoordinatorStatisticsView(CoordinatorView):
    @extend_schema(
        operation_id="get_coordinator_statistics", responses=CoordinatorStatisticsSerializer
    )
    def get(self, request: Request) -> Response:
        statistics = schedule.get_coordinator_statistics(get_request_clinic_id(request))
        return Response(serialize_output(CoordinatorStatisticsSerializer, statistics))
