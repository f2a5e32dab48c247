from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.views import APIView

from chorong.accounts.authentication import get_request_user
from chorong.appointments.models import AccessedResource
from chorong.appointments.selectors import get_shared_photos, get_visible_appointments
from chorong.appointments.serializers.appointments import SharedPhotoSerializer
from chorong.appointments.services.access_log import log_coordinator_access
from chorong.common.views import ListView
from chorong.screenings.frames import build_frame_response
from chorong.screenings.models import EyeCheckFrame


@extend_schema_view(get=extend_schema(operation_id="list_shared_photos"))
class SharedPhotoListView(ListView[EyeCheckFrame]):
    """The eye-check photos shared with the clinic.

    Empty when the guardian shared none, they have expired, or the appointment was declined or
    cancelled.
    """

    serializer_class = SharedPhotoSerializer

    def get_queryset(self) -> QuerySet[EyeCheckFrame]:
        user = get_request_user(self.request)
        appointments = get_visible_appointments(user)
        appointment = get_object_or_404(appointments, id=self.kwargs["appointment_id"])
        log_coordinator_access(
            user=user, appointments=[appointment], resource=AccessedResource.PHOTO_LIST
        )
        return get_shared_photos(appointment)


class SharedPhotoView(APIView):
    @extend_schema(
        operation_id="get_shared_photo", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, appointment_id: UUID, photo_id: UUID) -> HttpResponseBase:
        user = get_request_user(request)
        appointment = get_object_or_404(get_visible_appointments(user), id=appointment_id)
        photo = get_object_or_404(get_shared_photos(appointment), id=photo_id)
        log_coordinator_access(
            user=user, appointments=[appointment], resource=AccessedResource.PHOTO
        )
        return build_frame_response(photo)
