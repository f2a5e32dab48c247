from drf_spectacular.utils import extend_schema, extend_schema_view

from chorong.clinics.models import District
from chorong.clinics.serializers import DistrictSerializer
from chorong.common.pagination import MAX_PAGE_SIZE, Pagination
from chorong.common.views import ListView


class DistrictPagination(Pagination):
    page_size = MAX_PAGE_SIZE


@extend_schema_view(get=extend_schema(operation_id="list_districts"))
class DistrictListView(ListView[District]):
    """Every district of Korea, in one page."""

    queryset = District.objects.all()
    serializer_class = DistrictSerializer
    pagination_class = DistrictPagination
