from collections.abc import Mapping
from functools import lru_cache
from typing import Any

import orjson
from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer

CONTAINER_TYPES = (dict, list, tuple)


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
        if data is None:
            return b""
        return orjson.dumps(_camelize_keys(data), default=self.encoder_class().default)


def _camelize_keys(value: Any) -> Any:
    if isinstance(value, dict):
        return {
            _camelize_key(key): _camelize_keys(item) if isinstance(item, CONTAINER_TYPES) else item
            for key, item in value.items()
        }
    if isinstance(value, CONTAINER_TYPES):
        return [_camelize_keys(item) for item in value]
    return value


@lru_cache(maxsize=1024)
def _camelize_key(key: str) -> str:
    [camelized_key] = camelize({key: None})
    return str(camelized_key)
