from collections.abc import Sequence
from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

MAX_PAGE = 10_000
MAX_PAGE_SIZE = 500


class PageQuerySerializer(serializers.Serializer[Any]):
    page = serializers.IntegerField(min_value=1, max_value=MAX_PAGE, default=1)
    page_size = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, required=False)


class Pagination(BasePagination):
    """Returns {results, next}. It reads one extra row, where DRF's paginators run a COUNT."""

    page_size = 200
    next_url: str | None = None

    def paginate_queryset(
        self, queryset: QuerySet[Any] | Sequence[Any], request: Request, view: APIView | None = None
    ) -> list[Any]:
        query = PageQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        page = query.validated_data["page"]
        page_size = query.validated_data.get("page_size", self.page_size)

        offset = (page - 1) * page_size
        rows = list(queryset[offset : offset + page_size + 1])
        if len(rows) > page_size:
            self.next_url = replace_query_param(request.get_full_path(), "page", page + 1)
        return rows[:page_size]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: Any) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {
                "results": schema,
                "next": {"type": ["string", "null"], "description": "Path of the next page."},
            },
            "required": ["results", "next"],
        }

    def get_schema_operation_parameters(self, view: APIView) -> list[Any]:
        limits = [("page", 1, MAX_PAGE), ("page_size", self.page_size, MAX_PAGE_SIZE)]
        return [
            {
                "name": name,
                "in": OpenApiParameter.QUERY,
                "required": False,
                "schema": {"type": "integer", "default": default, "minimum": 1, "maximum": maximum},
            }
            for name, default, maximum in limits
        ]
