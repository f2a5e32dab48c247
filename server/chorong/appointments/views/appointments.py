from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from chorong.accounts.authentication import get_request_user
from chorong.appointments.clinic_search import check_booking_region
from chorong.appointments.models import AccessedResource, Appointment
from chorong.appointments.selectors import (
    get_visible_appointments,
    join_related_rows,
    list_appointments,
)
from chorong.appointments.serializers.appointments import (
    AppointmentQuerySerializer,
    AppointmentSerializer,
    BookingSerializer,
    DeclineSerializer,
    ProposalSerializer,
)
from chorong.appointments.services import transitions
from chorong.appointments.services.access_log import log_coordinator_access
from chorong.appointments.services.booking import book_appointment
from chorong.appointments.views.base import CardPagination
from chorong.common.permissions import IsActiveAccount, IsCoordinator, IsGuardian
from chorong.common.serializers import serialize_output, validate_input
from chorong.common.views import ListView


def build_appointment_response(
    request: Request, appointment_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    user = get_request_user(request)
    appointments = join_related_rows(get_visible_appointments(user))
    appointment = get_object_or_404(appointments, id=appointment_id)
    log_coordinator_access(
        user=user, appointments=[appointment], resource=AccessedResource.APPOINTMENT
    )
    return Response(serialize_output(AppointmentSerializer, appointment), status=status_code)


@extend_schema_view(
    get=extend_schema(operation_id="list_appointments", parameters=[AppointmentQuerySerializer])
)
class AppointmentListView(ListView[Appointment]):
    """A guardian's own appointments, or those of a coordinator's clinic."""

    serializer_class = AppointmentSerializer
    pagination_class = CardPagination

    def get_permissions(self) -> list[BasePermission]:
        return [IsGuardian() if self.request.method == "POST" else IsActiveAccount()]

    def get_queryset(self) -> QuerySet[Appointment]:
        query = validate_input(AppointmentQuerySerializer, self.request.query_params)
        return list_appointments(user=get_request_user(self.request), **query)

    def paginate_queryset(self, queryset: Any) -> Any:
        page = super().paginate_queryset(queryset) or []
        log_coordinator_access(
            user=get_request_user(self.request),
            appointments=page,
            resource=AccessedResource.APPOINTMENT,
        )
        return page

    @extend_schema(
        operation_id="book_appointment",
        request=BookingSerializer,
        responses={201: AppointmentSerializer},
    )
    def post(self, request: Request) -> Response:
        """Request a slot.

        403 `region_not_supported`; 409 `slot_taken`, `completed_test_required` or
        `too_many_open_appointments`.
        """
        guardian = get_request_user(request)
        check_booking_region(guardian)
        values = validate_input(BookingSerializer, request.data)
        appointment = book_appointment(guardian=guardian, **values)
        return build_appointment_response(request, appointment.id, status.HTTP_201_CREATED)


class AppointmentDetailView(APIView):
    @extend_schema(operation_id="get_appointment", responses=AppointmentSerializer)
    def get(self, request: Request, appointment_id: UUID) -> Response:
        return build_appointment_response(request, appointment_id)


class TransitionView(APIView):
    """Changes the status of an appointment that the user can see, and returns the appointment."""

    def apply_transition(self, request: Request, appointment_id: UUID) -> None:
        raise NotImplementedError

    def post(self, request: Request, appointment_id: UUID) -> Response:
        appointments = get_visible_appointments(get_request_user(request))
        get_object_or_404(appointments.only("id"), id=appointment_id)
        self.apply_transition(request, appointment_id)
        return build_appointment_response(request, appointment_id)


def describe_transition(operation_id: str, body: type[Serializer[Any]] | None = None) -> Any:
    return extend_schema_view(
        post=extend_schema(operation_id=operation_id, request=body, responses=AppointmentSerializer)
    )


@describe_transition("cancel_appointment")
class CancelView(TransitionView):
    """Cancel until 24 h before. 409 `cancellation_deadline_passed` or `invalid_transition`."""

    permission_classes = (IsGuardian,)

    def apply_transition(self, request: Request, appointment_id: UUID) -> None:
        transitions.cancel_appointment(appointment_id=appointment_id)


@describe_transition("accept_proposal")
class AcceptView(TransitionView):
    """Accept the proposed time. 409 `invalid_transition`."""

    permission_classes = (IsGuardian,)

    def apply_transition(self, request: Request, appointment_id: UUID) -> None:
        transitions.accept_proposal(appointment_id=appointment_id)


@describe_transition("reject_proposal")
class RejectView(TransitionView):
    """Reject the proposed time, which cancels, also within 24 h. 409 `invalid_transition`."""

    permission_classes = (IsGuardian,)

    def apply_transition(self, request: Request, appointment_id: UUID) -> None:
        transitions.reject_proposal(appointment_id=appointment_id)


@describe_transition("confirm_appointment")
class ConfirmView(TransitionView):
    """Confirm a request. 409 `invalid_transition`."""

    permission_classes = (IsCoordinator,)

    def apply_transition(self, request: Request, appointment_id: UUID) -> None:
        transitions.confirm_request(appointment_id=appointment_id)


@describe_transition("propose_time", ProposalSerializer)
class ProposeView(TransitionView):
    """Answer a request with another free slot. 409 `slot_taken` or `invalid_transition`."""

    permission_classes = (IsCoordinator,)

    def apply_transition(self, request: Request, appointment_id: UUID) -> None:
        values = validate_input(ProposalSerializer, request.data)
        transitions.propose_time(appointment_id=appointment_id, slot_id=values["slot_id"])


@describe_transition("decline_appointment", DeclineSerializer)
class DeclineView(TransitionView):
    """Decline a requested, proposed or confirmed appointment. 409 `invalid_transition`."""

    permission_classes = (IsCoordinator,)

    def apply_transition(self, request: Request, appointment_id: UUID) -> None:
        values = validate_input(DeclineSerializer, request.data)
        transitions.decline_appointment(appointment_id=appointment_id, reason=values["reason"])
