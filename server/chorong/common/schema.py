from typing import Any

from chorong.common.errors import ErrorCode, FieldErrorCode

ERROR_COMPONENTS = {
    "Error": {
        "type": "object",
        "properties": {
            "code": {"$ref": "#/components/schemas/ErrorCode"},
            "detail": {"type": "string", "description": "Technical English, not for display."},
            "fields": {
                "type": "object",
                "description": "Keyed by field path, such as `name` or `trials.3.level`.",
                "additionalProperties": {"$ref": "#/components/schemas/FieldError"},
            },
        },
        "required": ["code", "detail"],
    },
    "ErrorCode": {"type": "string", "enum": ErrorCode.values},
    "FieldError": {
        "type": "object",
        "properties": {
            "code": {"$ref": "#/components/schemas/FieldErrorCode"},
            "detail": {"type": "string"},
        },
        "required": ["code", "detail"],
    },
    "FieldErrorCode": {"type": "string", "enum": FieldErrorCode.values},
}


def add_error_responses(result: dict[str, Any], **_kwargs: object) -> dict[str, Any]:
    """Postprocessing hook that gives every operation the API's error body."""
    result["components"]["schemas"].update(ERROR_COMPONENTS)
    result["components"]["responses"] = {
        "Error": {
            "description": "The request was refused or failed.",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
        }
    }
    for path_item in result["paths"].values():
        for operation in path_item.values():
            for status_range in ("4XX", "5XX"):
                operation["responses"][status_range] = {"$ref": "#/components/responses/Error"}
    return result
