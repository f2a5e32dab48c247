from uuid import UUID

from rest_framework.request import Request

from chorong.accounts.authentication import get_request_user
from chorong.common.pagination import Pagination


class CardPagination(Pagination):
    """For lists that the app shows as cards and extends on scroll."""

    page_size = 20


def get_request_clinic_id(request: Request) -> UUID:
    """Return the clinic of a request that passed IsCoordinator."""
    clinic_id = get_request_user(request).clinic_id
    assert clinic_id is not None
    return clinic_id
