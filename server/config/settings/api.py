"""Conventions of the HTTP API and of its OpenAPI schema."""

from typing import Any

import environ

env = environ.Env()

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["chorong.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["chorong.common.permissions.IsActiveAccount"],
    "DEFAULT_PARSER_CLASSES": ["chorong.common.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["chorong.common.renderers.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "chorong.common.parsers.FirstRendererNegotiation",
    "DEFAULT_PAGINATION_CLASS": "chorong.common.pagination.Pagination",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {"sign_in": env.str("SIGN_IN_RATE_PER_IP", default="60/hour")},
    "EXCEPTION_HANDLER": "chorong.common.exception_handling.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Chorong API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "Language": "chorong.accounts.models.Language",
        "Region": "chorong.accounts.models.Region",
        "Role": "chorong.common.roles.APP_ROLES",
        "CycleMonths": "chorong.children.models.CycleMonths",
        "ReminderKind": "chorong.children.models.ReminderKind",
        "Sex": "chorong.children.models.Sex",
        "AppointmentStatus": "chorong.appointments.models.AppointmentStatus",
        "ClosureReason": "chorong.appointments.models.ClosureReason",
        "Specialty": "chorong.clinics.models.Specialty",
        "DeletionStatus": "chorong.privacy.models.DeletionStatus",
        **{
            name: f"chorong.screenings.choices.{name}"
            for name in (
                "Answer",
                "Direction",
                "DistanceMethod",
                "Eye",
                "EyeCovered",
                "Outcome",
                "OutcomeReason",
                "PrimaryWarning",
                "ScreenMethod",
                "Symptom",
                "VisionTestStatus",
                "WarningKind",
            )
        },
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "chorong.common.schema.add_error_responses",
    ],
}
