from django.urls import path

from apps.images import views

urlpatterns = [
    path("images", views.UploadImageView.as_view()),
    path("images/<uuid:pk>", views.ImageView.as_view()),
]
