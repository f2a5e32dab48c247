from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.server import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/face.png", views.FaceImageView.as_view()),
    path("dev/canned-analyzer", views.CannedAnalyzerView.as_view()),
    path("", include("config.urls")),
]
