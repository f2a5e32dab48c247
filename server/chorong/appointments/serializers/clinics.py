from typing import Any

from rest_framework import serializers

from chorong.clinics.models import Clinic
from chorong.clinics.serializers import ClinicSerializer, SlotSerializer


class ClinicQuerySerializer(serializers.Serializer[Any]):
    test_id = serializers.UUIDField(required=False, help_text="The result to find a clinic for.")
    pediatric = serializers.BooleanField(
        required=False,
        help_text=(
            "true: pediatric clinics. false: the other eye clinics. When omitted, a Refer result "
            "lists pediatric clinics, and anything else lists all."
        ),
    )


class NearbyClinicSerializer(ClinicSerializer):
    distance_km = serializers.SerializerMethodField(
        help_text="Straight-line distance from the centre of the guardian's district."
    )
    next_slots = SlotSerializer(many=True, read_only=True)

    class Meta:
        model = Clinic
        fields = (*ClinicSerializer.Meta.fields, "distance_km", "next_slots")
        read_only_fields = fields

    def get_distance_km(self, clinic: Any) -> float:
        return round(float(clinic.distance_km), 1)
