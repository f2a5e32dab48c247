from django.urls import path

from chorong.clinics.views import DistrictListView

urlpatterns = [path("districts", DistrictListView.as_view())]
