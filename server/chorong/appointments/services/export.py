from chorong.accounts.models import User
from chorong.appointments.selectors import get_visible_appointments, join_related_rows
from chorong.appointments.serializers.appointments import AppointmentSerializer


def export_appointments(*, guardian: User) -> list[dict[str, object]]:
    appointments = join_related_rows(get_visible_appointments(guardian)).order_by("created_at")
    return list(AppointmentSerializer(appointments, many=True).data)
