from chorong.accounts.models import User
from chorong.appointments.selectors import get_visible_appointments, join_related_rows
from chorong.appointments.serializers.appointments import AppointmentSerializer
from chorong.common.serializers import serialize_output


def export_appointments(*, guardian: User) -> list[dict[str, object]]:
    appointments = join_related_rows(get_visible_appointments(guardian)).order_by("created_at")
    return [serialize_output(AppointmentSerializer, appointment) for appointment in appointments]
