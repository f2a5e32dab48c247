from rest_framework import serializers

from chorong.privacy.models import DeletionRequest, DeletionStatus


class DeletionSerializer(serializers.Serializer[DeletionRequest]):
    """Both fields are null when no deletion has been requested."""

    status = serializers.ChoiceField(DeletionStatus.choices, allow_null=True)
    requested_at = serializers.DateTimeField(allow_null=True)
