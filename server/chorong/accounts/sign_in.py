"""Sign-in and account creation with a one-time code sent by e-mail."""

import logging
from dataclasses import dataclass
from datetime import timedelta

from allauth.account.adapter import get_adapter
from allauth.account.models import EmailAddress
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework import status
from rest_framework.exceptions import Throttled

from chorong.accounts.models import Consent, ConsentKind, SignInCode, User
from chorong.accounts.sessions import SessionTokens, create_session
from chorong.common.errors import ApiError, ErrorCode, UnavailableError
from chorong.common.mail import send_templated_mail
from chorong.common.roles import APP_ROLES

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)
# Version of the consent texts that the app shows. Change it together with them.
CONSENT_TEXT_VERSION = "1"


@dataclass(frozen=True)
class SignUp:
    region: str
    time_zone: str
    language: str


@transaction.atomic
def send_sign_in_code(*, email: str, language: str) -> None:
    """Replace the address's code. If delivery fails, the earlier code stays valid."""
    now = timezone.now()
    sign_in_code, _ = SignInCode.objects.select_for_update().get_or_create(
        email=email, defaults={"expires_at": now, "window_ends_at": now}
    )
    if sign_in_code.window_ends_at <= now:
        sign_in_code.window_ends_at = now + RATE_LIMIT_WINDOW
        sign_in_code.window_code_count = 0
    if sign_in_code.window_code_count >= settings.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR:
        raise Throttled(wait=(sign_in_code.window_ends_at - now).total_seconds())

    code = get_adapter().generate_login_code()
    sign_in_code.code_hash = _hash_code(email=email, code=code)
    sign_in_code.expires_at = now + CODE_LIFETIME
    sign_in_code.failed_attempt_count = 0
    sign_in_code.window_code_count += 1
    sign_in_code.save()

    try:
        send_templated_mail(
            template_prefix="accounts/sign_in_code",
            email=email,
            language=language,
            context={"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)},
        )
    except OSError as error:
        logger.exception("The sign-in code could not be sent.")
        raise UnavailableError(
            ErrorCode.MAIL_UNAVAILABLE, "The mail server did not accept the message."
        ) from error


def verify_sign_in_code(*, email: str, code: str, sign_up: SignUp | None) -> SessionTokens:
    """Exchange a code for a session. `account_not_found` leaves the code usable for a sign-up."""
    with transaction.atomic():
        sign_in_code = _lock_usable_code(email)
        if constant_time_compare(sign_in_code.code_hash, _hash_code(email=email, code=code)):
            user = _get_or_create_user(email=email, sign_up=sign_up)
            sign_in_code.delete()
            return create_session(user=user)
        sign_in_code.failed_attempt_count += 1
        sign_in_code.save(update_fields=["failed_attempt_count"])

    # Raised after the commit, since an exception would roll the attempt back.
    _check_attempt_count(sign_in_code)
    raise ApiError(ErrorCode.CODE_INVALID, "code does not match.", field="code")


def _lock_usable_code(email: str) -> SignInCode:
    sign_in_code = SignInCode.objects.select_for_update().filter(email=email).first()
    if sign_in_code is None or sign_in_code.expires_at <= timezone.now():
        raise ApiError(ErrorCode.CODE_EXPIRED, "code has expired or was used.", field="code")
    _check_attempt_count(sign_in_code)
    return sign_in_code


def _check_attempt_count(sign_in_code: SignInCode) -> None:
    if sign_in_code.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(
            ErrorCode.CODE_ATTEMPTS_EXCEEDED,
            f"code was entered incorrectly {MAX_ATTEMPT_COUNT} times; request a new one.",
            field="code",
        )


def _get_or_create_user(*, email: str, sign_up: SignUp | None) -> User:
    user = User.objects.filter(email=email).first()
    if user is None:
        if sign_up is None:
            raise ApiError(
                ErrorCode.ACCOUNT_NOT_FOUND,
                "No account has this email.",
                status_code=status.HTTP_404_NOT_FOUND,
            )
        return create_guardian(email=email, sign_up=sign_up)
    if not user.is_active or user.role not in APP_ROLES:
        raise ApiError(
            ErrorCode.ACCOUNT_DISABLED,
            "The account cannot sign in to the app.",
            status_code=status.HTTP_403_FORBIDDEN,
        )
    return user


def create_guardian(*, email: str, sign_up: SignUp) -> User:
    user = User.objects.create_user(
        email, region=sign_up.region, time_zone=sign_up.time_zone, language=sign_up.language
    )
    EmailAddress.objects.create(user=user, email=email, verified=True, primary=True)
    Consent.objects.bulk_create(
        Consent(user=user, kind=kind, text_version=CONSENT_TEXT_VERSION) for kind in ConsentKind
    )
    return user


def _hash_code(*, email: str, code: str) -> str:
    # Keyed with SECRET_KEY: a plain hash of six digits is reversed in a million guesses.
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
