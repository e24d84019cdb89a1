from django.urls import path

from apps.routines import views

urlpatterns = [
    path("routines", views.RoutineListView.as_view()),
    path("routines/<uuid:pk>", views.RoutineDetailView.as_view()),
    path("routines/<uuid:pk>/approve", views.ApproveRoutineView.as_view()),
    path("routines/<uuid:pk>/steps", views.GenerateStepsView.as_view()),
    path("routines/<uuid:pk>/steps/suggest", views.SuggestStepView.as_view()),
]
