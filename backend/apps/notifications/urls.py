from django.urls import path

from apps.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/acknowledge", views.AcknowledgeNotificationsView.as_view()),
    path("push-tokens", views.PushTokenView.as_view()),
]
