import math
from typing import Any

from rest_framework import serializers

# Building a serializer's fields costs more than representing several rows, and
# to_representation() keeps no state, so all requests share one instance of each class.
_shared_serializers: dict[type, serializers.BaseSerializer[Any]] = {}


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
    if serializer_class not in _shared_serializers:
        _shared_serializers[serializer_class] = serializer_class()
    serializer = _shared_serializers[serializer_class]
    representation: dict[str, Any] = serializer.to_representation(instance)
    return representation
