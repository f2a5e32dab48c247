"""Random sequences of actions never leave a slot and its appointment out of step."""

from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.db import transaction
from django.utils import timezone
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from rest_framework.exceptions import APIException

from chorong.appointments.models import Appointment, AppointmentStatus
from chorong.appointments.services import expiry, transitions
from chorong.appointments.services.booking import book_appointment
from chorong.appointments.services.deletion import cancel_open_appointments
from chorong.appointments.services.slots import delete_slot
from chorong.appointments.tests.helpers import add_hours_to_now, assert_slots_match_holders
from chorong.children.models import Reminder
from chorong.clinics.tests.factories import ClinicFactory, SlotFactory
from chorong.screenings.tests.factories import CompletedTestFactory

SLOT_HOURS_AHEAD = (4, 20, 30, 80, 120, 200)
CHILD_COUNT = 2

slot_indices = st.integers(0, len(SLOT_HOURS_AHEAD) - 1)
child_indices = st.integers(0, CHILD_COUNT - 1)


class BookingMachine(RuleBasedStateMachine):
    """Each rule may be refused; the invariants hold either way."""

    appointment_ids = Bundle("appointment_ids")

    def __init__(self, observed_statuses):
        super().__init__()
        self.observed_statuses = observed_statuses
        self.savepoint_id = transaction.savepoint()
        self.time_travel = time_machine.travel(timezone.now(), tick=False)
        self.clock = self.time_travel.start()
        self.clinic = ClinicFactory()
        self.children = [test.child for test in CompletedTestFactory.create_batch(CHILD_COUNT)]
        self.slots = [
            SlotFactory(clinic=self.clinic, starts_at=add_hours_to_now(hours))
            for hours in SLOT_HOURS_AHEAD
        ]

    def teardown(self):
        """End each sequence after the last slot, so that every open appointment is closed."""
        try:
            self.advance_clock(hours=max(SLOT_HOURS_AHEAD) + 1, should_run_jobs=True)
            self.check_slots_match_holders()
        finally:
            self.time_travel.stop()
            transaction.savepoint_rollback(self.savepoint_id)

    @initialize(target=appointment_ids, slot_index=slot_indices, is_confirmed=st.booleans())
    def book_first_slot(self, slot_index, is_confirmed):
        appointment_id = self.book_slot(child_index=0, slot_index=slot_index)
        if is_confirmed:
            transitions.confirm_request(appointment_id=appointment_id)
        return appointment_id

    @rule(target=appointment_ids, child_index=child_indices, slot_index=slot_indices)
    def book_slot(self, child_index, slot_index):
        child = self.children[child_index]
        with suppress(APIException):
            return book_appointment(
                guardian=child.guardian,
                appointment_id=uuid4(),
                child_id=child.id,
                slot_id=self.slots[slot_index].id,
            ).id
        return multiple()

    @rule(
        appointment_id=appointment_ids,
        transition=st.sampled_from(
            [
                transitions.confirm_request,
                transitions.accept_proposal,
                transitions.reject_proposal,
                transitions.cancel_appointment,
            ]
        ),
    )
    def apply_transition(self, appointment_id, transition):
        with suppress(APIException):
            transition(appointment_id=appointment_id)

    @rule(appointment_id=appointment_ids, slot_index=slot_indices)
    def propose_time(self, appointment_id, slot_index):
        slot_id = self.slots[slot_index].id
        with suppress(APIException):
            transitions.propose_time(appointment_id=appointment_id, slot_id=slot_id)

    @rule(appointment_id=appointment_ids)
    def decline_appointment(self, appointment_id):
        with suppress(APIException):
            transitions.decline_appointment(appointment_id=appointment_id, reason="Closed.")

    @rule(slot_index=slot_indices)
    def delete_slot(self, slot_index):
        with suppress(APIException):
            delete_slot(clinic_id=self.clinic.id, slot_id=self.slots[slot_index].id)

    @rule(child_index=child_indices)
    def cancel_for_deletion(self, child_index):
        cancel_open_appointments(child_ids=[self.children[child_index].id])

    @rule(hours=st.sampled_from([1, 10, 40, 100]), should_run_jobs=st.booleans())
    def advance_clock(self, hours, should_run_jobs):
        self.clock.shift(timedelta(hours=hours))
        if should_run_jobs:
            expiry.expire_unanswered_appointments()
            expiry.complete_finished_appointments()

    @invariant()
    def check_slots_match_holders(self):
        assert_slots_match_holders()
        self.observed_statuses.update(Appointment.objects.values_list("status", flat=True))

    @invariant()
    def check_reminders_belong_to_confirmed_appointments(self):
        confirmed = Appointment.objects.filter(status__in=["confirmed", "completed"])
        assert not Reminder.objects.exclude(appointment_id__in=confirmed.values("id")).exists()


@pytest.mark.django_db
def test_slot_is_taken_exactly_when_one_appointment_holds_it():
    observed_statuses = set()

    run_state_machine_as_test(
        lambda: BookingMachine(observed_statuses),
        settings=settings(max_examples=40, stateful_step_count=25),
    )

    assert observed_statuses == set(AppointmentStatus.values)
