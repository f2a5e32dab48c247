from datetime import timedelta

import factory
from django.utils import timezone

from chorong.clinics.models import Clinic, District, Slot


def get_district(code="11440"):
    """Return a district, Mapo-gu by default. Transactional tests flush the migration's rows."""
    district, _ = District.objects.get_or_create(
        code=code,
        defaults={
            "province_ko": "서울특별시",
            "province_en": "Seoul",
            "name_ko": "마포구",
            "name_en": "Mapo-gu",
            "latitude": 37.55,
            "longitude": 126.93,
        },
    )
    return district


class ClinicFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Clinic

    name = factory.Sequence(lambda index: f"예시안과 {index}")
    district = factory.LazyFunction(get_district)
    address = "서울특별시 마포구 예시로 1"
    phone = "02-000-0000"
    latitude = factory.SelfAttribute("district.latitude")
    longitude = factory.SelfAttribute("district.longitude")


class SlotFactory(factory.django.DjangoModelFactory):
    """By default, a free slot five days ahead or after the clinic's last slot."""

    class Meta:
        model = Slot

    clinic = factory.SubFactory(ClinicFactory)
    ends_at = factory.LazyAttribute(lambda slot: slot.starts_at + timedelta(minutes=30))

    @factory.lazy_attribute
    def starts_at(self):
        earliest_start = timezone.now().replace(microsecond=0) + timedelta(days=5)
        return max([earliest_start, *self.clinic.slots.values_list("ends_at", flat=True)])
