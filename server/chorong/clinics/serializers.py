from rest_framework import serializers

from chorong.clinics.models import Clinic, District, Slot, Specialty


class DistrictSerializer(serializers.ModelSerializer[District]):
    class Meta:
        model = District
        fields = ("code", "province_ko", "province_en", "name_ko", "name_en")
        read_only_fields = fields


class SlotSerializer(serializers.ModelSerializer[Slot]):
    clinic_id = serializers.UUIDField(read_only=True)
    duration_min = serializers.IntegerField(read_only=True)

    class Meta:
        model = Slot
        fields = ("id", "clinic_id", "starts_at", "duration_min", "taken")
        read_only_fields = fields


class ClinicSerializer(serializers.ModelSerializer[Clinic]):
    district = DistrictSerializer(read_only=True)
    lat = serializers.FloatField(source="latitude", read_only=True)
    lng = serializers.FloatField(source="longitude", read_only=True)
    specialties = serializers.ListField(
        child=serializers.ChoiceField(Specialty.choices), read_only=True
    )

    class Meta:
        model = Clinic
        fields = (
            "id",
            "name",
            "district",
            "address",
            "phone",
            "lat",
            "lng",
            "specialties",
            "pediatric",
            "active",
        )
        read_only_fields = fields
        extra_kwargs = {"phone": {"help_text": "Empty when the clinic publishes no number."}}
