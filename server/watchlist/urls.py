from django.urls import path

from watchlist.consumers import WatchlistConsumer
from watchlist.views import WatchlistItemView, WatchlistView

urlpatterns = [
    path("watchlist", WatchlistView.as_view()),
    path("watchlist/<int:film_id>", WatchlistItemView.as_view()),
]
websocket_urlpatterns = [
    path("ws/watchlist", WatchlistConsumer.as_asgi()),  # type: ignore[arg-type]
]
