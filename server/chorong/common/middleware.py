from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

GetResponse = Callable[[HttpRequest], HttpResponseBase]


def disable_response_caching(get_response: GetResponse) -> GetResponse:
    """Keep health data out of proxies and out of the phone's HTTP cache."""

    def add_no_store_header(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.headers.setdefault("Cache-Control", "no-store")
        return response

    return add_no_store_header
