from django.urls import path

from chorong.screenings import views

urlpatterns = [
    path("children/<uuid:pk>/tests", views.ChildTestListView.as_view()),
    path("children/<uuid:pk>/analyze", views.AnalyzeCalibrationFrameView.as_view()),
    path("tests", views.StartTestView.as_view()),
    path("tests/<uuid:pk>", views.VisionTestView.as_view()),
    path("tests/<uuid:pk>/analyze", views.AnalyzeTestFrameView.as_view()),
    path("tests/<uuid:pk>/frames", views.StoreFrameView.as_view()),
    path("tests/<uuid:pk>/trials", views.RecordTrialsView.as_view()),
    path("tests/<uuid:pk>/complete", views.CompleteTestView.as_view()),
    path("tests/<uuid:pk>/abandon", views.AbandonTestView.as_view()),
    path("tests/<uuid:pk>/report", views.ReportView.as_view()),
]
