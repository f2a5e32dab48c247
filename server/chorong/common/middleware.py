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


def ignore_request_charset(get_response: GetResponse) -> GetResponse:
    """Decode every request as UTF-8. Django takes any codec from Content-Type, even `hex`."""

    def set_encoding(request: HttpRequest) -> HttpResponseBase:
        request.encoding = "utf-8"
        return get_response(request)

    return set_encoding
