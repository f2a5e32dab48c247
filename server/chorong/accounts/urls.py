from django.urls import path

from chorong.accounts import views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/refresh", views.RefreshSessionView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]
