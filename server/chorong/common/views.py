from typing import Any, TypeVar

from django.db.models import Model
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers, status
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chorong.common.errors import ErrorCode
from chorong.common.serializers import serialize_output

ModelT = TypeVar("ModelT", bound=Model)


class PublicView(APIView):
    """A route that needs no token and ignores an expired one."""

    authentication_classes = ()
    permission_classes = (AllowAny,)

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header, DRF turns every 401 into a 403.
        return "Bearer"


# Lists with serialize_output(). A docstring here would become each route's OpenAPI description.
class ListView(ListAPIView[ModelT]):
    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        serializer_class = self.get_serializer_class()
        page = self.paginate_queryset(self.get_queryset()) or []
        rows = [serialize_output(serializer_class, row) for row in page]
        return self.get_paginated_response(rows)


class HealthView(PublicView):
    @extend_schema(
        operation_id="get_health",
        responses=inline_serializer("Health", {"status": serializers.CharField()}),
    )
    def get(self, request: Request) -> Response:
        """Report that the process is reachable. It uses neither PostgreSQL nor Redis."""
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = {"code": ErrorCode.BAD_REQUEST, "detail": "The request is malformed."}
    return JsonResponse(body, status=status.HTTP_400_BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = {"code": ErrorCode.NOT_FOUND, "detail": "No route matches the path."}
    return JsonResponse(body, status=status.HTTP_404_NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    body = {"code": ErrorCode.SERVER_ERROR, "detail": "An unexpected error occurred."}
    return JsonResponse(body, status=status.HTTP_500_INTERNAL_SERVER_ERROR)
