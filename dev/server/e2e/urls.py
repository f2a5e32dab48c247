from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.server.e2e import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("e2e/reset", views.ResetView.as_view()),
    path("e2e/mail", views.MailView.as_view()),
    path("e2e/clinics", views.ClinicView.as_view()),
    path("e2e/tests", views.CompletedTestView.as_view()),
    path("e2e/jobs/<str:name>", views.ScheduledJobView.as_view()),
    path("", include("dev.server.urls")),
]
