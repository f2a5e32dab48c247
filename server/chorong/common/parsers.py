from collections.abc import Iterable, Mapping
from io import BytesIO
from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework import status
from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from chorong.common.errors import ApiError, ErrorCode

MAX_JSON_BYTES = 128 * 1024


class JsonParser(CamelCaseJSONParser):  # type: ignore[misc]
    """Parses camelCase JSON of bounded size and depth."""

    def parse(
        self,
        stream: IO[bytes],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_JSON_BYTES + 1)
        if len(body) > MAX_JSON_BYTES:
            raise ApiError(
                ErrorCode.REQUEST_TOO_LARGE,
                f"The JSON body exceeds {MAX_JSON_BYTES} bytes.",
                status_code=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
            )
        try:
            return super().parse(BytesIO(body), media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error


class FirstRendererNegotiation(DefaultContentNegotiation):
    """Ignores the Accept header: each route has one format, and errors are always JSON."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
