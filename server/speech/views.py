from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.tokens import get_install_id
from common.fields import validate_data
from common.implementations import get_lexicon_version
from common.schema import BODY_ERROR_STATUSES, describe_errors
from common.views import OpenView
from kriolu.contracts import Dialect
from speech.serializers import CorrectionResponseSerializer, CorrectionSerializer, SpeechSerializer
from speech.services import correct_transcript, synthesize_speech

LEXICON_VERSION_HEADER = "X-Lexicon-Version"


class SpeakView(OpenView):
    throttle_scope = "speak"

    @extend_schema(
        operation_id="speakText",
        request=SpeechSerializer,
        responses={(200, "audio/mpeg"): OpenApiTypes.BINARY, **describe_errors(*BODY_ERROR_STATUSES)},
        parameters=[
            OpenApiParameter(
                LEXICON_VERSION_HEADER,
                location=OpenApiParameter.HEADER,
                required=True,
                response=[200],
                description="Changes when pronunciation changes; clients then drop their cached audio.",
            )
        ],
    )
    def post(self, request: Request) -> HttpResponse:
        """Synthesize Kriolu text as MP3."""
        fields = validate_data(SpeechSerializer, request.data)
        audio = synthesize_speech(text=fields["text"], dialect=Dialect(fields["dialect"]))
        return HttpResponse(audio, content_type="audio/mpeg", headers={LEXICON_VERSION_HEADER: get_lexicon_version()})


class CorrectView(APIView):
    permission_classes = (AllowAny,)
    throttle_scope = "correct"

    @extend_schema(
        operation_id="correctTranscript",
        request=CorrectionSerializer,
        responses={200: CorrectionResponseSerializer, **describe_errors(*BODY_ERROR_STATUSES, 401)},
    )
    def post(self, request: Request) -> Response:
        """Respell a Portuguese recognizer's transcript as Kriolu. With a token, that install's own fixes apply."""
        fields = validate_data(CorrectionSerializer, request.data)
        ai_transcript = correct_transcript(
            raw_transcript=fields["raw_transcript"],
            dialect=Dialect(fields["dialect"]),
            install_id=get_install_id(request) if request.user.is_authenticated else None,
        )
        return Response(CorrectionResponseSerializer({"ai_transcript": ai_transcript}).data)
