from rest_framework import status
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.responses import JSONResponse
from starlette.types import Message, Receive, Scope, Send

from chorong.common.errors import ErrorCode


class JsonBodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Replaces Starlette's plain-text 413 with the API's error body."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if _starts_plain_text_refusal(message):
                is_replaced = True
                detail = f"The request body exceeds {self.max_body_size} bytes."
                body = {"code": ErrorCode.REQUEST_TOO_LARGE, "detail": detail}
                await JSONResponse(body, message["status"])(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await super().__call__(scope, receive, send_message)


def _starts_plain_text_refusal(message: Message) -> bool:
    is_refusal = message.get("status") == status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    return is_refusal and "text/plain" in Headers(raw=message["headers"]).get("content-type", "")
