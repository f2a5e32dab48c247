from django.urls import path

from chorong.privacy.views import DeletionView

urlpatterns = [path("me/deletion", DeletionView.as_view())]
