"""Writes imported values to the database without undoing the operator's edits."""

from dataclasses import dataclass, field

from django.db import transaction

from chorong.clinics.importing.hira import EyeClinics, FieldValues
from chorong.clinics.models import Clinic, District

BATCH_SIZE = 1000
UPDATED_FIELDS = (
    "name",
    "address",
    "district",
    "phone",
    "latitude",
    "longitude",
    "active",
    "imported_values",
)


@dataclass
class MergeResult:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    # Active clinics of an earlier import that the files no longer list.
    missing_names: list[str] = field(default_factory=list)


@transaction.atomic
def merge_clinics(eye_clinics: EyeClinics, *, deactivate_missing: bool) -> MergeResult:
    result = MergeResult()
    districts = District.objects.in_bulk()
    new_values_by_code = dict(eye_clinics.values_by_code)
    changed_clinics = []

    imported_clinics = Clinic.objects.exclude(imported_values={}).select_for_update(no_key=True)
    for clinic in imported_clinics.iterator():
        if values := new_values_by_code.pop(clinic.hira_code, None):
            if _apply_values(clinic, values | {"active": True}):
                changed_clinics.append(clinic)
                result.updated_count += 1
            else:
                result.unchanged_count += 1
        elif clinic.active and clinic.hira_code not in eye_clinics.listed_codes:
            result.missing_names.append(clinic.name)
            if deactivate_missing and _apply_values(clinic, {"active": False}):
                changed_clinics.append(clinic)

    for code, values in new_values_by_code.items():
        changed_clinics.append(_build_clinic(code, values, districts[str(values["district_id"])]))
        result.created_count += 1

    Clinic.objects.bulk_create(
        changed_clinics,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=UPDATED_FIELDS,
    )
    return result


def _build_clinic(code: str, values: FieldValues, district: District) -> Clinic:
    defaults: FieldValues = {
        "phone": "",
        "latitude": district.latitude,
        "longitude": district.longitude,
        "active": True,
    }
    return Clinic(hira_code=code, imported_values=defaults | values, **defaults | values)


def _apply_values(clinic: Clinic, values: FieldValues) -> bool:
    """Set the fields that still hold their last imported value. Return whether any changed."""
    changes = {
        name: value
        for name, value in values.items()
        if getattr(clinic, name) == clinic.imported_values[name] != value
    }
    for name, value in changes.items():
        setattr(clinic, name, value)
    clinic.imported_values |= changes
    return bool(changes)
