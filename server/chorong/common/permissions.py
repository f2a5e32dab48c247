from typing import TYPE_CHECKING

from rest_framework import status
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from chorong.common.errors import ApiError, ErrorCode
from chorong.common.roles import Role

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


class IsActiveAccount(BasePermission):
    """A signed-in user whose role is in `roles` and who has no pending deletion."""

    roles: tuple[Role, ...] = (Role.GUARDIAN, Role.COORDINATOR)

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not request.user.is_authenticated:
            return False
        if request.user.deletion_requested_at is not None:
            raise ApiError(
                ErrorCode.DELETION_PENDING,
                "The account has a pending deletion request.",
                status_code=status.HTTP_403_FORBIDDEN,
            )
        return request.user.role in self.roles


class IsGuardian(IsActiveAccount):
    roles = (Role.GUARDIAN,)


class IsCoordinator(IsActiveAccount):
    roles = (Role.COORDINATOR,)
