import csv
from pathlib import Path

from django.db import migrations

# districts.NOTICE, beside the file, credits its sources.
DISTRICTS_PATH = Path(__file__).parent.parent / "data" / "districts.csv"


def load_districts(apps, schema_editor):
    District = apps.get_model("clinics", "District")
    field_names = [field.name for field in District._meta.concrete_fields]
    with DISTRICTS_PATH.open(encoding="utf-8", newline="") as file:
        District.objects.bulk_create(
            [District(**{name: row[name] for name in field_names}) for row in csv.DictReader(file)],
            ignore_conflicts=True,
        )


class Migration(migrations.Migration):
    dependencies = [("clinics", "0001_initial")]

    operations = [migrations.RunPython(load_districts, migrations.RunPython.noop)]
