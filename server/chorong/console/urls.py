from django.urls import path
from django.views.generic import RedirectView

from chorong.console.sites import operator_site

urlpatterns = [
    path("admin", RedirectView.as_view(pattern_name="admin:index")),
    path("admin/", operator_site.urls),
]
