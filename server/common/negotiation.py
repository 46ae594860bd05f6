import codecs
from collections.abc import Iterable

from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request


class ApiNegotiation(DefaultContentNegotiation):
    def select_parser(self, request: Request, parsers: Iterable[BaseParser]) -> BaseParser | None:
        """Accept UTF-8 only: Django takes any codec name as a charset, and the parsers then raise on "zlib"."""
        is_utf8 = codecs.lookup(request.encoding or "utf-8").name == "utf-8"
        return super().select_parser(request, parsers) if is_utf8 else None

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        """Ignore the Accept header: each endpoint has one format, and `audio/mpeg` must not cause a 406."""
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
