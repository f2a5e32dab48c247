from django.urls import include, path

from chorong.appointments.views import appointments, clinics, photos, slots

appointment_patterns = [
    path("cancel", appointments.CancelView.as_view()),
    path("accept", appointments.AcceptView.as_view()),
    path("reject", appointments.RejectView.as_view()),
    path("confirm", appointments.ConfirmView.as_view()),
    path("propose", appointments.ProposeView.as_view()),
    path("decline", appointments.DeclineView.as_view()),
    path("photos", photos.SharedPhotoListView.as_view()),
    path("photos/<uuid:photo_id>", photos.SharedPhotoView.as_view()),
]

urlpatterns = [
    path("clinics", clinics.ClinicListView.as_view()),
    path("clinics/<uuid:clinic_id>", clinics.ClinicDetailView.as_view()),
    path("clinics/<uuid:clinic_id>/slots", clinics.FreeSlotListView.as_view()),
    path("coordinator/statistics", slots.CoordinatorStatisticsView.as_view()),
    path("slots", slots.SlotListView.as_view()),
    path("slots/days", slots.SlotDayListView.as_view()),
    path("slots/weekly-pattern", slots.WeeklyPatternView.as_view()),
    path("slots/<uuid:slot_id>", slots.SlotDetailView.as_view()),
    path("appointments", appointments.AppointmentListView.as_view()),
    path("appointments/<uuid:appointment_id>", appointments.AppointmentDetailView.as_view()),
    path("appointments/<uuid:appointment_id>/", include(appointment_patterns)),
]
