from django.urls import include, path

urlpatterns = [
    path("", include("apps.server_info.urls")),
    path("", include("apps.accounts.urls")),
    path("", include("apps.learners.urls")),
    path("", include("apps.images.urls")),
    path("", include("apps.notifications.urls")),
    path("", include("apps.symbols.urls")),
    path("", include("apps.routines.urls")),
    path("", include("apps.schedules.urls")),
]

handler400 = "apps.core.error_handlers.handle_bad_request"
handler404 = "apps.core.error_handlers.handle_not_found"
handler500 = "apps.core.error_handlers.handle_server_error"
