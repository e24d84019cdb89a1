from django.urls import path

from apps.server_info import views

urlpatterns = [
    path("server-info", views.ServerInfoView.as_view()),
    path("time-zones", views.TimeZoneListView.as_view()),
    path("health", views.HealthView.as_view()),
]
