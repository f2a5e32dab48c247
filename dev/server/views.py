from functools import cache
from io import BytesIO
from typing import Any

from django.http import HttpResponse
from PIL import Image
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from skimage import data as sample_images

from chorong.common.serializers import validate_input
from chorong.common.views import PublicView
from chorong.screenings.choices import EyeCovered
from dev.server.canned_analyzer import CannedScene, set_canned_scene


@cache
def encode_face_png() -> bytes:
    """Return NASA's public-domain portrait of Eileen Collins, which scikit-image ships."""
    output = BytesIO()
    Image.fromarray(sample_images.astronaut()).save(output, "PNG")  # type: ignore[no-untyped-call]
    return output.getvalue()


class FaceImageView(PublicView):
    def get(self, request: Request) -> HttpResponse:
        return HttpResponse(encode_face_png(), content_type="image/png")


class CannedSceneSerializer(serializers.Serializer[Any]):
    is_failing = serializers.BooleanField(required=False)
    distance_m = serializers.FloatField(min_value=0.3, max_value=10, required=False)
    eye_covered = serializers.ChoiceField(EyeCovered.choices, required=False)


class CannedAnalyzerView(PublicView):
    def put(self, request: Request) -> Response:
        set_canned_scene(CannedScene(**validate_input(CannedSceneSerializer, request.data)))
        return Response(status=status.HTTP_204_NO_CONTENT)
