import gc
import warnings
from typing import Any, cast

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import get_resolver, re_path
from starlette.types import ASGIApp

# Start-up allocates millions of objects and almost no garbage, so collections would only slow it.
gc.disable()

django_application = cast("ASGIApp", get_asgi_application())

# These modules require the app registry, which get_asgi_application() populates.
from common.body_limit import BodyLimitMiddleware  # noqa: E402
from common.implementations import load_implementations  # noqa: E402
from feedback.audio import MAX_AUDIO_BYTES  # noqa: E402
from feedback.events import EventConsumer, RejectingConsumer  # noqa: E402

# WhiteNoise streams the admin's small static files from a synchronous iterator.
warnings.filterwarnings("ignore", "StreamingHttpResponse must consume synchronous iterators")

# Without these two calls, the first request pays for the imports and the language data.
get_resolver().check()
load_implementations()
# The language data lives as long as the process. Frozen, it is not traversed by collections during requests.
gc.freeze()
gc.enable()

websocket_routes: list[Any] = [
    re_path(r"^events$", cast("Any", EventConsumer.as_asgi())),
    re_path(r"", cast("Any", RejectingConsumer.as_asgi())),
]

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(django_application, upload_bytes_by_path={"/feedback": MAX_AUDIO_BYTES}),
        "websocket": URLRouter(websocket_routes),
    }
)
