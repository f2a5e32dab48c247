from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from chorong.accounts.models import Session, SignInCode
from chorong.accounts.sessions import create_session, revoke_user_sessions
from chorong.accounts.sign_in import send_sign_in_code
from chorong.accounts.tasks import delete_expired_credentials
from chorong.common.tests.helpers import get_error

NOT_AUTHENTICATED = (401, "not_authenticated")


@pytest.fixture
def tokens(guardian):
    return create_session(user=guardian)


def get_user(access_token):
    return APIClient().get("/me", HTTP_AUTHORIZATION=f"Bearer {access_token}")


def refresh_tokens(refresh_token):
    return APIClient().post("/auth/refresh", {"refreshToken": refresh_token})


def sign_out(access_token):
    return APIClient().post("/auth/sign-out", HTTP_AUTHORIZATION=f"Bearer {access_token}")


def test_expired_access_token_is_replaced_by_a_refresh(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=31))

    assert get_error(get_user(tokens.access_token)) == NOT_AUTHENTICATED
    assert get_user(refresh_tokens(tokens.refresh_token).json()["accessToken"]).status_code == 200


def test_refresh_can_be_retried_after_a_lost_response(tokens):
    refresh_tokens(tokens.refresh_token)

    assert refresh_tokens(tokens.refresh_token).status_code == 200


def test_token_types_are_not_interchangeable(tokens):
    assert get_error(get_user(tokens.refresh_token)) == NOT_AUTHENTICATED
    assert get_error(refresh_tokens(tokens.access_token)) == NOT_AUTHENTICATED


def test_sign_out_ends_both_tokens_at_once(tokens):
    assert sign_out(tokens.access_token).status_code == 204

    assert get_error(get_user(tokens.access_token)) == NOT_AUTHENTICATED
    assert get_error(refresh_tokens(tokens.refresh_token)) == NOT_AUTHENTICATED


def test_sign_out_keeps_other_devices_signed_in(guardian, tokens):
    sign_out(create_session(user=guardian).access_token)

    assert get_user(tokens.access_token).status_code == 200


def test_revocation_ends_every_session(guardian, tokens):
    revoke_user_sessions(user=guardian)

    assert get_error(get_user(tokens.access_token)) == NOT_AUTHENTICATED


def test_deactivated_user_has_no_access(guardian, tokens):
    guardian.is_active = False
    guardian.save()

    assert get_error(get_user(tokens.access_token)) == NOT_AUTHENTICATED


def test_refresh_for_a_deleted_user_is_refused(guardian, tokens):
    guardian.delete()

    assert get_error(refresh_tokens(tokens.refresh_token)) == NOT_AUTHENTICATED


def test_cleanup_keeps_a_session_that_was_refreshed(guardian, tokens, time_machine):
    create_session(user=guardian)
    time_machine.move_to(timezone.now() + timedelta(days=100))
    refresh_token = refresh_tokens(tokens.refresh_token).json()["refreshToken"]
    time_machine.shift(timedelta(days=100))

    delete_expired_credentials()

    assert Session.objects.count() == 1
    assert refresh_tokens(refresh_token).status_code == 200


@pytest.mark.parametrize(("minutes", "expected_count"), [(30, 1), (61, 0)])
def test_cleanup_keeps_a_code_until_its_rate_limit_ends(db, time_machine, minutes, expected_count):
    send_sign_in_code(email="new@example.com", language="en")
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    delete_expired_credentials()

    assert SignInCode.objects.count() == expected_count
