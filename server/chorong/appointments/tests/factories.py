import factory

from chorong.appointments.models import (
    SLOT_HOLDING_STATUSES,
    UNANSWERED_STATUSES,
    Appointment,
    AppointmentStatus,
)
from chorong.appointments.services.booking import compute_response_deadline
from chorong.children.tests.factories import ChildFactory
from chorong.clinics.tests.factories import ClinicFactory, SlotFactory
from chorong.screenings.tests.factories import CompletedTestFactory


class AppointmentFactory(factory.django.DjangoModelFactory):
    """A stored appointment and its slot. It sends no e-mail and no event."""

    class Meta:
        model = Appointment
        skip_postgeneration_save = True

    status = AppointmentStatus.REQUESTED
    child = factory.SubFactory(ChildFactory)
    test = factory.SubFactory(CompletedTestFactory, child=factory.SelfAttribute("..child"))
    clinic = factory.SubFactory(ClinicFactory)
    slot = factory.SubFactory(SlotFactory, clinic=factory.SelfAttribute("..clinic"))
    starts_at = factory.SelfAttribute("slot.starts_at")
    ends_at = factory.SelfAttribute("slot.ends_at")
    requested_starts_at = factory.SelfAttribute("starts_at")

    @factory.lazy_attribute
    def proposed_starts_at(self):
        return self.starts_at if self.status == AppointmentStatus.PROPOSED else None

    @factory.lazy_attribute
    def response_deadline(self):
        return compute_response_deadline(self.slot) if self.status in UNANSWERED_STATUSES else None

    @factory.post_generation
    def take_slot(self, create, extracted):
        if self.status in SLOT_HOLDING_STATUSES:
            self.slot.taken = True
            self.slot.save()
