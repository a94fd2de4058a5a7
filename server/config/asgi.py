"""The ASGI application: HTTP through Django, WebSockets through Channels."""

import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

# These modules import models, which requires the app registry that the call above populates.
from core.body_limit import limit_request_body  # noqa: E402
from recommendations import urls as recommendation_urls  # noqa: E402
from watchlist import urls as watchlist_urls  # noqa: E402

websocket_urlpatterns = [
    *recommendation_urls.websocket_urlpatterns,
    *watchlist_urls.websocket_urlpatterns,
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
application = ProtocolTypeRouter(
    {
        "http": limit_request_body(django_application),
        "websocket": URLRouter(websocket_urlpatterns),  # type: ignore[arg-type]
    }
)

# A full garbage collection would otherwise pause all requests to scan the imported modules.
gc.freeze()
