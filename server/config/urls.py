from django.urls import include, path

from chorong.common import views as common_views

urlpatterns = [
    path("health", common_views.HealthView.as_view()),
    path("", include("chorong.accounts.urls")),
    path("", include("chorong.profiles.urls")),
    path("", include("chorong.privacy.urls")),
    path("", include("chorong.screenings.urls")),
    path("", include("chorong.clinics.urls")),
    path("", include("chorong.appointments.urls")),
    path("", include("chorong.console.urls")),
]

handler400 = common_views.handle_bad_request
handler404 = common_views.handle_not_found
handler500 = common_views.handle_server_error
