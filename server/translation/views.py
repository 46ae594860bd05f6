from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.implementations import get_translation_model
from common.schema import BODY_ERROR_STATUSES, describe_errors
from common.views import OpenView
from translation.serializers import (
    TranslationResponseSerializer,
    TranslationSerializer,
    parse_translation_request,
)


class TranslateView(OpenView):
    throttle_scope = "translate"

    @extend_schema(
        operation_id="translateText",
        request=TranslationSerializer,
        responses={200: TranslationResponseSerializer, **describe_errors(*BODY_ERROR_STATUSES)},
    )
    def post(self, request: Request) -> Response:
        """Translate between English and Kriolu. The text is not stored, logged or tied to an install."""
        result = get_translation_model().translate(parse_translation_request(request.data))
        return Response(TranslationResponseSerializer(result).data)
