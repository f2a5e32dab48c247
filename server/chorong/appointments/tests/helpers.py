from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from chorong.appointments.models import SLOT_HOLDING_STATUSES, Appointment
from chorong.clinics.models import Slot


def add_hours_to_now(hours):
    return timezone.now() + timedelta(hours=hours)


def post_booking(client, child, slot, **fields):
    body = {"id": uuid4(), "childId": child.id, "slotId": slot.id} | fields
    return client.post("/appointments", body)


def post_transition(client, appointment, action, **body):
    return client.post(f"/appointments/{appointment.id}/{action}", body)


def get_result_ids(response):
    assert response.status_code == 200, response.json()
    return [result["id"] for result in response.json()["results"]]


def get_ids(*rows):
    return [str(row.id) for row in rows]


def is_taken(slot):
    return Slot.objects.get(id=slot.id).taken


def assert_slots_match_holders():
    """A slot is taken exactly when one appointment holds it, at the slot's time."""
    holders = Appointment.objects.filter(status__in=SLOT_HOLDING_STATUSES)
    held_slots = sorted(holders.values_list("slot_id", "starts_at"))
    taken_slots = sorted(Slot.objects.filter(taken=True).values_list("id", "starts_at"))
    assert held_slots == taken_slots
