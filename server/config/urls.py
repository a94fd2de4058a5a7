from django.urls import include, path

urlpatterns = [
    path("", include("core.urls")),
    path("", include("accounts.urls")),
    path("", include("films.urls")),
    path("", include("recommendations.urls")),
    path("", include("watchlist.urls")),
]

handler400 = "core.exception_handlers.handle_bad_request"
handler404 = "core.exception_handlers.handle_not_found"
handler500 = "core.exception_handlers.handle_server_error"
