from uuid import UUID, uuid4

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chorong.accounts.views import GuardianView
from chorong.common.serializers import serialize_output, validate_input
from chorong.common.views import ListView
from chorong.screenings import services
from chorong.screenings.analyzer_pool import analyze_jpeg
from chorong.screenings.completion import complete_test
from chorong.screenings.frames import store_frame
from chorong.screenings.models import VisionTest
from chorong.screenings.report.document import render_report
from chorong.screenings.request_serializers import (
    AnalyzeFrameSerializer,
    RecordTrialsSerializer,
    ReportQuerySerializer,
    StartTestSerializer,
    StoreFrameSerializer,
)
from chorong.screenings.serializers import (
    EyeCheckFrameSerializer,
    FrameAnalysisSerializer,
    VisionTestSerializer,
)
from chorong.screenings.trials import record_trials


@extend_schema_view(get=extend_schema(operation_id="list_child_tests"))
class ChildTestListView(GuardianView, ListView[VisionTest]):
    """List the child's completed tests, newest first."""

    serializer_class = VisionTestSerializer

    def get_queryset(self) -> QuerySet[VisionTest]:
        child = get_object_or_404(self.guardian.children, id=self.kwargs["pk"])
        return child.tests.filter_completed()


class StartTestView(GuardianView):
    @extend_schema(
        operation_id="start_test",
        request=StartTestSerializer,
        responses={201: VisionTestSerializer},
    )
    def post(self, request: Request) -> Response:
        """Start a test and abandon the child's unfinished one. Idempotent on `id`."""
        values = validate_input(StartTestSerializer, request.data)
        test_id = values.pop("id", uuid4())
        child_id = values.pop("child_id")
        test = services.start_test(
            guardian=self.guardian, test_id=test_id, child_id=child_id, fields=values
        )
        return Response(
            serialize_output(VisionTestSerializer, test), status=status.HTTP_201_CREATED
        )


class VisionTestView(GuardianView):
    @extend_schema(operation_id="get_test", responses=VisionTestSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        test = get_object_or_404(services.get_guardian_tests(self.guardian), id=pk)
        return Response(serialize_output(VisionTestSerializer, test))


class RecordTrialsView(GuardianView):
    @extend_schema(
        operation_id="record_trials", request=RecordTrialsSerializer, responses={204: None}
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Store one or more whole levels, in order. Levels that are already stored are skipped."""
        values = validate_input(RecordTrialsSerializer, request.data)
        record_trials(guardian=self.guardian, test_id=pk, trials=values["trials"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class CompleteTestView(GuardianView):
    @extend_schema(operation_id="complete_test", request=None, responses=VisionTestSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Score the stored trials. Idempotent.

        A test that the server abandoned can receive trials and be completed for 30 days.
        """
        test = complete_test(guardian=self.guardian, test_id=pk)
        return Response(serialize_output(VisionTestSerializer, test))


class AbandonTestView(GuardianView):
    @extend_schema(operation_id="abandon_test", request=None, responses=VisionTestSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Abandon the test. Idempotent; a completed test is returned unchanged."""
        test = services.abandon_test(guardian=self.guardian, test_id=pk)
        return Response(serialize_output(VisionTestSerializer, test))


class FrameUploadView(GuardianView):
    parser_classes = (CamelCaseMultiPartParser,)


def analyze_uploaded_frame(request: Request) -> Response:
    values = validate_input(AnalyzeFrameSerializer, request.data)
    analysis = analyze_jpeg(jpeg=values["frame"], focal_length_px=values.get("focal_length_px"))
    return Response(serialize_output(FrameAnalysisSerializer, analysis))


class AnalyzeTestFrameView(FrameUploadView):
    @extend_schema(
        operation_id="analyze_test_frame",
        request=AnalyzeFrameSerializer,
        responses=FrameAnalysisSerializer,
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Measure the IPD and detect the covered eye. The frame is not stored."""
        test = get_object_or_404(services.get_guardian_tests(self.guardian), id=pk)
        services.check_in_progress(test)
        services.record_activity(test=test)
        return analyze_uploaded_frame(request)


class AnalyzeCalibrationFrameView(FrameUploadView):
    @extend_schema(
        operation_id="analyze_calibration_frame",
        request=AnalyzeFrameSerializer,
        responses=FrameAnalysisSerializer,
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Analyze a frame outside a test, for the distance calibration. It is not stored."""
        get_object_or_404(self.guardian.children, id=pk)
        return analyze_uploaded_frame(request)


class StoreFrameView(FrameUploadView):
    @extend_schema(
        operation_id="store_frame",
        request=StoreFrameSerializer,
        responses={201: EyeCheckFrameSerializer},
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Store a crop of the face for 30 days. Idempotent on `id`.

        Unless the upload shows exactly one face, only its analysis is stored.
        """
        values = validate_input(StoreFrameSerializer, request.data)
        frame = store_frame(
            guardian=self.guardian,
            test_id=pk,
            frame_id=values.get("id", uuid4()),
            jpeg=values["frame"],
            focal_length_px=values.get("focal_length_px"),
            eye=values["eye"],
            captured_at=values["captured_at"],
        )
        return Response(
            serialize_output(EyeCheckFrameSerializer, frame), status=status.HTTP_201_CREATED
        )


class ReportView(GuardianView):
    @extend_schema(
        operation_id="get_test_report",
        parameters=[ReportQuerySerializer],
        responses={(200, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        """Return the one-page PDF report of a completed test."""
        query = validate_input(ReportQuerySerializer, request.query_params)
        test = get_object_or_404(services.get_guardian_tests(self.guardian), id=pk)
        pdf = render_report(test=test, language=query.get("language", self.guardian.language))
        response = HttpResponse(pdf, content_type="application/pdf")
        response["Content-Disposition"] = 'attachment; filename="chorong-report.pdf"'
        return response
