from collections.abc import Sequence
from uuid import UUID, uuid4

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.permissions import SAFE_METHODS, BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chorong.accounts.authentication import get_request_user
from chorong.accounts.models import User
from chorong.accounts.views import GuardianView
from chorong.children.models import Child, Reminder
from chorong.children.services import create_child
from chorong.common.permissions import IsActiveAccount
from chorong.common.serializers import serialize_output, validate_input
from chorong.common.views import ListView
from chorong.privacy.deletion import delete_child
from chorong.profiles.export import AccountExportSerializer, export_account
from chorong.profiles.serializers import (
    ChildCreateSerializer,
    ChildSerializer,
    ChildUpdateSerializer,
    ReminderSerializer,
    UserSerializer,
    UserUpdateSerializer,
)
from chorong.profiles.services import (
    get_children_with_latest_test,
    update_child_and_results,
    update_user,
)


class UserView(APIView):
    def get_permissions(self) -> Sequence[BasePermission]:
        # An account with a pending deletion reads its deletionStatus here.
        return [IsAuthenticated() if self.request.method in SAFE_METHODS else IsActiveAccount()]

    @extend_schema(operation_id="get_user", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_output(UserSerializer, get_request_user(request)))

    @extend_schema(
        operation_id="update_user", request=UserUpdateSerializer, responses=UserSerializer
    )
    def patch(self, request: Request) -> Response:
        """Change the user's settings. A new `timeZone` re-creates the due reminders."""
        user = get_request_user(request)
        values = validate_input(UserUpdateSerializer, request.data, partial=True)
        update_user(user=user, fields=values)
        return Response(serialize_output(UserSerializer, user))


class ExportView(GuardianView):
    @extend_schema(operation_id="export_account", responses=AccountExportSerializer)
    def get(self, request: Request) -> Response:
        return Response(export_account(guardian=self.guardian))


def build_child_response(
    guardian: User, child_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    child = get_object_or_404(get_children_with_latest_test(guardian), id=child_id)
    return Response(serialize_output(ChildSerializer, child), status=status_code)


@extend_schema_view(get=extend_schema(operation_id="list_children"))
class ChildListView(GuardianView, ListView[Child]):
    serializer_class = ChildSerializer

    def get_queryset(self) -> QuerySet[Child]:
        return get_children_with_latest_test(self.guardian)

    @extend_schema(
        operation_id="create_child", request=ChildCreateSerializer, responses={201: ChildSerializer}
    )
    def post(self, request: Request) -> Response:
        """Add a child. A retry with the same `id` updates that child."""
        context = {"guardian": self.guardian}
        values = validate_input(ChildCreateSerializer, request.data, context=context)
        child_id = values.pop("id", uuid4())
        create_child(guardian=self.guardian, child_id=child_id, fields=values)
        return build_child_response(self.guardian, child_id, status.HTTP_201_CREATED)


class ChildView(GuardianView):
    @extend_schema(operation_id="get_child", responses=ChildSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return build_child_response(self.guardian, pk)

    @extend_schema(
        operation_id="update_child", request=ChildUpdateSerializer, responses=ChildSerializer
    )
    def patch(self, request: Request, pk: UUID) -> Response:
        """Change a child. A new `cycleMonths` moves the due date and re-creates its reminders.

        A new `birthDate` scores the child's tests again, with the corrected age.
        """
        context = {"guardian": self.guardian}
        values = validate_input(ChildUpdateSerializer, request.data, context=context, partial=True)
        update_child_and_results(guardian=self.guardian, child_id=pk, fields=values)
        return build_child_response(self.guardian, pk)

    @extend_schema(operation_id="delete_child", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Cancel the child's open appointments, then delete the child, tests and frames."""
        delete_child(guardian=self.guardian, child_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema_view(get=extend_schema(operation_id="list_reminders"))
class ReminderListView(GuardianView, ListView[Reminder]):
    """List the guardian's future reminders, soonest first."""

    serializer_class = ReminderSerializer

    def get_queryset(self) -> QuerySet[Reminder]:
        return Reminder.objects.filter(
            child__guardian=self.guardian, send_at__gt=timezone.now()
        ).order_by("send_at", "id")
