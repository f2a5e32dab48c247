from argparse import ArgumentParser
from collections.abc import Collection, Iterator
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import transaction
from tqdm import tqdm

from chorong.clinics.importing import hira
from chorong.clinics.importing.addresses import DistrictIndex
from chorong.clinics.importing.merge import MergeResult, merge_clinics
from chorong.clinics.importing.tables import Row, UnreadableFileError, read_rows
from chorong.clinics.models import District


class Command(BaseCommand):
    help = (
        "Import the eye clinics from HIRA's public hospital files (XLSX or CSV). "
        "A repeated import keeps the fields that the operator has edited."
    )

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("hospitals", type=Path, help="The 병원정보서비스 file.")
        parser.add_argument("departments", type=Path, help="The 진료과목정보 file.")
        parser.add_argument(
            "--deactivate-missing",
            action="store_true",
            help="Deactivate imported clinics that the files no longer list.",
        )
        parser.add_argument(
            "--dry-run", action="store_true", help="Print the report and change nothing."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        eye_clinics = self.parse_files(
            options["hospitals"], options["departments"], show_progress=options["verbosity"] > 0
        )
        for problem in eye_clinics.problems:
            self.stderr.write(problem)
        if not eye_clinics.values_by_code:
            raise CommandError("The files hold no usable eye clinic; nothing was changed.")

        with transaction.atomic():
            result = merge_clinics(eye_clinics, deactivate_missing=options["deactivate_missing"])
            transaction.set_rollback(options["dry_run"])

        self.write_report(eye_clinics, result)
        if result.missing_names and not options["deactivate_missing"]:
            self.stdout.write("Pass --deactivate-missing to stop listing the missing clinics.")
        if options["dry_run"]:
            self.stdout.write("Dry run: nothing was changed.")

    def parse_files(
        self, hospitals_path: Path, departments_path: Path, *, show_progress: bool
    ) -> hira.EyeClinics:
        def read_with_progress(path: Path, columns: Collection[str]) -> Iterator[Row]:
            rows = read_rows(path, columns)
            yield from tqdm(rows, desc=path.name, unit=" rows", disable=not show_progress)

        try:
            return hira.parse_eye_clinics(
                hospital_rows=read_with_progress(hospitals_path, hira.HOSPITAL_COLUMNS),
                department_rows=read_with_progress(departments_path, hira.DEPARTMENT_COLUMNS),
                districts=DistrictIndex(District.objects.all()),
            )
        except UnreadableFileError as error:
            raise CommandError(str(error)) from error

    def write_report(self, eye_clinics: hira.EyeClinics, result: MergeResult) -> None:
        for name in result.missing_names:
            self.stdout.write(f"Missing from the files: {name}")
        self.stdout.write(
            f"Created {result.created_count}, updated {result.updated_count}, "
            f"unchanged {result.unchanged_count}, missing {len(result.missing_names)}, "
            f"without an ophthalmologist {eye_clinics.without_specialist_count}, "
            f"problems {len(eye_clinics.problems)}."
        )
