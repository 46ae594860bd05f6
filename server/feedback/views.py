from uuid import UUID

from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.tokens import get_install_id
from common.fields import validate_data
from common.parsers import JsonParser
from common.schema import BODY_ERROR_STATUSES, describe_errors
from common.throttles import AddressThrottle, InstallThrottle
from feedback.serializers import FeedbackSerializer, MessageSerializer
from feedback.services.submissions import create_feedback, create_message, request_deletion

_UPLOAD_RESPONSES = {
    200: OpenApiResponse(description="A record with this id is already stored."),
    201: OpenApiResponse(description="Stored."),
    **describe_errors(*BODY_ERROR_STATUSES, 401, 403, 410),
}


class FeedbackView(APIView):
    parser_classes = (CamelCaseMultiPartParser, JsonParser)
    throttle_classes = (AddressThrottle, InstallThrottle)
    throttle_scope = "feedback"

    @extend_schema(operation_id="createFeedback", request=FeedbackSerializer, responses=_UPLOAD_RESPONSES)
    def post(self, request: Request) -> Response:
        """Store a verdict on a transcript, with the recording if the user fixed it."""
        fields = validate_data(FeedbackSerializer, request.data)
        is_created = create_feedback(install_id=get_install_id(request), **fields)
        return Response(status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK)


class MessageView(APIView):
    throttle_classes = (AddressThrottle, InstallThrottle)
    throttle_scope = "messages"

    @extend_schema(operation_id="createMessage", request=MessageSerializer, responses=_UPLOAD_RESPONSES)
    def post(self, request: Request) -> Response:
        """Store a message and notify the maintainers."""
        fields = validate_data(MessageSerializer, request.data)
        is_created = create_message(install_id=get_install_id(request), **fields)
        return Response(status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK)


class ClipsView(APIView):
    throttle_scope = "clips"

    @extend_schema(
        operation_id="deleteClips",
        responses={
            202: OpenApiResponse(description="The deletion is recorded and pending."),
            204: OpenApiResponse(description="The deletion is complete."),
            **describe_errors(401, 403, 404),
        },
    )
    def delete(self, request: Request, installId: UUID) -> Response:  # noqa: N803
        """Delete the install's clips, transcripts and messages, and what was learned from them. Repeat until 204."""
        if installId != get_install_id(request):
            raise PermissionDenied("installId: The access token belongs to another install.")
        is_pending = request_deletion(install_id=installId)
        return Response(status=status.HTTP_202_ACCEPTED if is_pending else status.HTTP_204_NO_CONTENT)
