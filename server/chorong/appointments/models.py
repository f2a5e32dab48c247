from datetime import datetime, timedelta

from django.conf import settings
from django.db import models
from django.db.models import Q

from chorong.children.models import Child
from chorong.clinics.models import Clinic, Slot
from chorong.common.models import UuidModel
from chorong.screenings.models import VisionTest

MAX_NOTE_LENGTH = 200
MAX_DECLINE_REASON_LENGTH = 200
CANCELLATION_NOTICE = timedelta(hours=24)
RESPONSE_TIMEOUT = timedelta(hours=72)
MIN_RESPONSE_LEAD_TIME = timedelta(hours=2)


class AppointmentStatus(models.TextChoices):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    PROPOSED = "proposed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


UNANSWERED_STATUSES = (AppointmentStatus.REQUESTED, AppointmentStatus.PROPOSED)
OPEN_STATUSES = (*UNANSWERED_STATUSES, AppointmentStatus.CONFIRMED)
SLOT_HOLDING_STATUSES = (*OPEN_STATUSES, AppointmentStatus.COMPLETED)


class ClosureReason(models.TextChoices):
    """Why an appointment was declined or cancelled."""

    CLINIC_DECLINED = "clinicDeclined"
    REQUEST_EXPIRED = "requestExpired"
    PROPOSAL_EXPIRED = "proposalExpired"
    GUARDIAN_CANCELLED = "guardianCancelled"
    PROPOSAL_REJECTED = "proposalRejected"
    DATA_DELETED = "dataDeleted"


class Appointment(UuidModel):
    child = models.ForeignKey(Child, on_delete=models.CASCADE, related_name="appointments")
    test = models.ForeignKey(VisionTest, on_delete=models.CASCADE, related_name="appointments")
    clinic = models.ForeignKey(
        Clinic, on_delete=models.PROTECT, related_name="appointments", db_index=False
    )
    # A freed slot can be deleted, so the appointment keeps its own copy of the times.
    slot = models.ForeignKey(
        Slot, on_delete=models.SET_NULL, null=True, related_name="appointments"
    )
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    requested_starts_at = models.DateTimeField()
    proposed_starts_at = models.DateTimeField(null=True)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    contact_phone = models.CharField(max_length=20, blank=True)
    share_photos = models.BooleanField(default=False)
    status = models.CharField(
        max_length=10, choices=AppointmentStatus, default=AppointmentStatus.REQUESTED
    )
    response_deadline = models.DateTimeField(null=True)
    closure_reason = models.CharField(max_length=20, choices=ClosureReason, null=True)  # noqa: DJ001
    decline_reason = models.CharField(max_length=MAX_DECLINE_REASON_LENGTH, null=True)  # noqa: DJ001
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        indexes = (
            models.Index(fields=["clinic", "starts_at"], name="appointment_clinic_starts_at"),
            models.Index(
                fields=["response_deadline"],
                condition=Q(status__in=UNANSWERED_STATUSES),
                name="appointment_unanswered",
            ),
            models.Index(
                fields=["ends_at"],
                condition=Q(status=AppointmentStatus.CONFIRMED),
                name="appointment_confirmed",
            ),
        )
        constraints = (
            models.UniqueConstraint(
                fields=["slot"],
                condition=Q(status__in=SLOT_HOLDING_STATUSES),
                name="appointment_one_holder_per_slot",
            ),
            models.CheckConstraint(
                condition=Q(slot__isnull=False) | ~Q(status__in=OPEN_STATUSES),
                name="appointment_open_has_slot",
            ),
        )

    def __str__(self) -> str:
        return str(self.id)

    @property
    def duration_min(self) -> int:
        return (self.ends_at - self.starts_at) // timedelta(minutes=1)

    @property
    def cancellation_deadline(self) -> datetime:
        return self.starts_at - CANCELLATION_NOTICE


class AccessedResource(models.TextChoices):
    APPOINTMENT = "appointment"
    PHOTO_LIST = "photoList"
    PHOTO = "photo"


class AccessLogEntry(models.Model):
    """One read of a family's data by a coordinator.

    Deleting the family's data clears `appointment`, which leaves no link to the family.
    """

    id = models.BigAutoField(primary_key=True)
    coordinator = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.SET_NULL, null=True, related_name="+"
    )
    clinic = models.ForeignKey(Clinic, on_delete=models.PROTECT, related_name="+")
    appointment = models.ForeignKey(
        Appointment, on_delete=models.SET_NULL, null=True, related_name="access_log_entries"
    )
    resource = models.CharField(max_length=12, choices=AccessedResource)
    accessed_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        verbose_name_plural = "access log entries"

    def __str__(self) -> str:
        return f"Access log entry {self.id}"
