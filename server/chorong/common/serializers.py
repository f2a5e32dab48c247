import math
from functools import cache
from typing import Any

from rest_framework import serializers


class FiniteFloatField(serializers.FloatField):
    """Refuses NaN, which passes min_value and max_value."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: object, **options: Any
) -> dict[str, Any]:
    """Return the validated values of `data`, or raise ValidationError."""
    serializer = serializer_class(data=data, **options)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def serialize_output(
    serializer_class: type[serializers.BaseSerializer[Any]], instance: object
) -> dict[str, Any]:
    """Return the representation of `instance`. The serializer gets no context."""
    serializer = _get_shared_serializer(serializer_class)
    representation: dict[str, Any] = serializer.to_representation(instance)
    return representation


# Building a serializer's fields costs more than representing several rows, and
# to_representation() keeps no state, so all requests share one instance of each class.
@cache
def _get_shared_serializer(
    serializer_class: type[serializers.BaseSerializer[Any]],
) -> serializers.BaseSerializer[Any]:
    return serializer_class()
