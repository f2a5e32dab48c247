from django.db import models
from django.db.models import Q
from django.utils import timezone

from chorong.accounts.models import User
from chorong.common.models import UuidModel

MAX_NAME_LENGTH = 30


class Sex(models.TextChoices):
    FEMALE = "female"
    MALE = "male"


class CycleMonths(models.IntegerChoices):
    THREE = 3
    SIX = 6
    TWELVE = 12


class Child(UuidModel):
    guardian = models.ForeignKey(User, on_delete=models.CASCADE, related_name="children")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    birth_date = models.DateField()
    sex = models.CharField(max_length=6, choices=Sex, null=True, blank=True)  # noqa: DJ001
    wears_glasses = models.BooleanField()
    cycle_months = models.PositiveSmallIntegerField(choices=CycleMonths, default=CycleMonths.SIX)
    next_due_date = models.DateField()
    # What next_due_date is computed from: the latest completed test's date and outcome.
    last_test_date = models.DateField(null=True, blank=True)
    is_referred = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=Q(cycle_months__in=CycleMonths.values), name="child_cycle_months_valid"
            ),
        )

    def __str__(self) -> str:
        return str(self.id)


class ReminderKind(models.TextChoices):
    DUE_IN_7_DAYS = "due7d"
    DUE_TODAY = "due0d"
    APPOINTMENT_IN_24_HOURS = "appt24h"


class Reminder(UuidModel):
    """A notification that the app schedules on the phone. A changed reminder gets a new id."""

    child = models.ForeignKey(Child, on_delete=models.CASCADE, related_name="reminders")
    kind = models.CharField(max_length=7, choices=ReminderKind)
    send_at = models.DateTimeField()
    # Not a foreign key, because the appointments app depends on this one.
    appointment_id = models.UUIDField(null=True, blank=True, unique=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["child", "kind"],
                condition=Q(appointment_id__isnull=True),
                name="reminder_one_per_due_kind",
            ),
        )

    def __str__(self) -> str:
        return f"{self.kind} at {self.send_at}"

    @property
    def sent(self) -> bool:
        """Whether `send_at` has passed. The phone shows the notification and reports nothing."""
        return self.send_at <= timezone.now()
