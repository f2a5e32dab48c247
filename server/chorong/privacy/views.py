from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from chorong.accounts.authentication import get_request_user
from chorong.common.serializers import serialize_output
from chorong.privacy.deletion import request_deletion
from chorong.privacy.models import DeletionRequest
from chorong.privacy.serializers import DeletionSerializer


class DeletionView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(operation_id="get_deletion", responses=DeletionSerializer)
    def get(self, request: Request) -> Response:
        deletion_request = DeletionRequest.objects.filter(user=get_request_user(request)).first()
        if deletion_request is None:
            return Response({"status": None, "requested_at": None})
        return Response(serialize_output(DeletionSerializer, deletion_request))

    @extend_schema(
        operation_id="request_deletion", request=None, responses={202: DeletionSerializer}
    )
    def post(self, request: Request) -> Response:
        """Cancel open appointments and schedule the account's deletion. Idempotent."""
        deletion_request = request_deletion(user=get_request_user(request))
        return Response(
            serialize_output(DeletionSerializer, deletion_request), status=status.HTTP_202_ACCEPTED
        )
