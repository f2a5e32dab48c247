"""The API's error codes. The app translates each one into the user's language."""

from django.db import models
from rest_framework import status
from rest_framework.exceptions import APIException


class ErrorCode(models.TextChoices):
    # Any route
    VALIDATION_ERROR = "validation_error"
    BAD_REQUEST = "bad_request"
    REQUEST_TOO_LARGE = "request_too_large"
    NOT_AUTHENTICATED = "not_authenticated"
    PERMISSION_DENIED = "permission_denied"
    DELETION_PENDING = "deletion_pending"
    NOT_FOUND = "not_found"
    ID_CONFLICT = "id_conflict"
    RATE_LIMITED = "rate_limited"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    # Sign-in
    CODE_INVALID = "code_invalid"
    CODE_EXPIRED = "code_expired"
    CODE_ATTEMPTS_EXCEEDED = "code_attempts_exceeded"
    ACCOUNT_NOT_FOUND = "account_not_found"
    ACCOUNT_DISABLED = "account_disabled"
    MAIL_UNAVAILABLE = "mail_unavailable"
    # Tests
    AGE_NOT_ELIGIBLE = "age_not_eligible"
    TEST_NOT_IN_PROGRESS = "test_not_in_progress"
    TEST_NOT_COMPLETED = "test_not_completed"
    TRIALS_INCOMPLETE = "trials_incomplete"
    # Frames
    FRAME_TOO_LARGE = "frame_too_large"
    FRAME_NOT_JPEG = "frame_not_jpeg"
    FRAME_CORRUPT = "frame_corrupt"
    FRAME_LIMIT_REACHED = "frame_limit_reached"
    ANALYZER_OVERLOADED = "analyzer_overloaded"
    ANALYZER_FAILED = "analyzer_failed"
    STORAGE_UNAVAILABLE = "storage_unavailable"
    # Booking
    REGION_NOT_SUPPORTED = "region_not_supported"
    DISTRICT_REQUIRED = "district_required"
    COMPLETED_TEST_REQUIRED = "completed_test_required"
    TOO_MANY_OPEN_APPOINTMENTS = "too_many_open_appointments"
    SLOT_TAKEN = "slot_taken"
    SLOT_OVERLAP = "slot_overlap"
    INVALID_TRANSITION = "invalid_transition"
    CANCELLATION_DEADLINE_PASSED = "cancellation_deadline_passed"


class FieldErrorCode(models.TextChoices):
    """Codes of serializer errors. Any other code is reported as `invalid`."""

    INVALID = "invalid"
    REQUIRED = "required"
    NULL = "null"
    BLANK = "blank"
    INVALID_CHOICE = "invalid_choice"
    DOES_NOT_EXIST = "does_not_exist"
    MIN_LENGTH = "min_length"
    MAX_LENGTH = "max_length"
    MIN_VALUE = "min_value"
    MAX_VALUE = "max_value"
    FUTURE_DATE = "future_date"
    CONSENT_REQUIRED = "consent_required"
    OUT_OF_SEQUENCE = "out_of_sequence"


class ApiError(APIException):
    """A refusal with its own code. `field` names the request field that caused it."""

    status_code: int = status.HTTP_400_BAD_REQUEST

    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        *,
        status_code: int | None = None,
        field: str | None = None,
    ) -> None:
        super().__init__(detail, code.value)
        self.code = code
        self.status_code = status_code or self.status_code
        self.field = field


class ConflictError(ApiError):
    """The request is valid, but the stored state does not allow it."""

    status_code = status.HTTP_409_CONFLICT


class UnavailableError(ApiError):
    """A dependency has failed, so the same request can succeed later."""

    status_code = status.HTTP_503_SERVICE_UNAVAILABLE


class IdConflictError(ConflictError):
    """A client-generated id already identifies a different object."""

    def __init__(self, field: str = "id") -> None:
        detail = f"{field} already identifies a different object."
        super().__init__(ErrorCode.ID_CONFLICT, detail, field=field)
