from django.urls import path

from recommendations.consumers import SearchProgressConsumer
from recommendations.views import HistoryView, SearchView, UsageView

urlpatterns = [
    path("search", SearchView.as_view()),
    path("searches", HistoryView.as_view()),
    path("usage", UsageView.as_view()),
]
websocket_urlpatterns = [
    path("ws/searches/<uuid:request_id>", SearchProgressConsumer.as_asgi()),  # type: ignore[arg-type]
]
