from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer


class JsonRenderer(JSONRenderer):
    """Renders camelCase JSON.

    The library's own renderer runs a regular expression on every key of every row, which takes a
    third of a list request's CPU time. This one converts each distinct key once.
    """

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return bytes(super().render(_camelize_keys(data), accepted_media_type, renderer_context))


def _camelize_keys(value: Any) -> Any:
    if isinstance(value, dict):
        return {_camelize_key(key): _camelize_keys(item) for key, item in value.items()}
    if isinstance(value, list | tuple):
        return [_camelize_keys(item) for item in value]
    return value


@lru_cache(maxsize=1024)
def _camelize_key(key: str) -> str:
    [camelized_key] = camelize({key: None})
    return str(camelized_key)
