from typing import Any

from allauth.account.adapter import get_adapter


def send_templated_mail(
    *, template_prefix: str, email: str, language: str, context: dict[str, Any] | None = None
) -> None:
    """Send `<template_prefix>_<language>_subject.txt` and `..._message.txt` to `email`.

    Raises OSError, the base class of smtplib's errors, when delivery fails.
    """
    get_adapter().render_mail(f"{template_prefix}_{language}", email, context or {}).send()
