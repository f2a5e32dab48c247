from django.urls import path

from chorong.profiles import views

urlpatterns = [
    path("me", views.UserView.as_view()),
    path("me/export", views.ExportView.as_view()),
    path("children", views.ChildListView.as_view()),
    path("children/<uuid:pk>", views.ChildView.as_view()),
    path("reminders", views.ReminderListView.as_view()),
]
