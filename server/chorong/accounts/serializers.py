from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from chorong.accounts.models import Language, Region, normalize_email, validate_plain_email
from chorong.accounts.sessions import SessionTokens
from chorong.accounts.sign_in import SignUp
from chorong.common.errors import FieldErrorCode
from chorong.common.roles import APP_ROLES


@cache
def get_time_zone_names() -> set[str]:
    # These two are files of the time zone database, and name no place.
    return available_timezones() - {"localtime", "Factory"}


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise serializers.ValidationError("Must be an IANA time zone name, such as Asia/Seoul.")


def validate_consent(is_granted: bool) -> None:
    if not is_granted:
        raise serializers.ValidationError("Must be true.", FieldErrorCode.CONSENT_REQUIRED)


class EmailSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254, validators=[validate_plain_email])

    def validate_email(self, email: str) -> str:
        return normalize_email(email)


class SignInCodeSerializer(EmailSerializer):
    language = serializers.ChoiceField(Language.choices, required=False)


class ConsentsSerializer(serializers.Serializer[Any]):
    personal_data = serializers.BooleanField(validators=[validate_consent])
    health_data = serializers.BooleanField(validators=[validate_consent])


class SignUpSerializer(serializers.Serializer[Any]):
    region = serializers.ChoiceField(Region.choices)
    time_zone = serializers.CharField(validators=[validate_time_zone])
    language = serializers.ChoiceField(Language.choices)
    consents = ConsentsSerializer()


class VerifyCodeSerializer(EmailSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")
    sign_up = SignUpSerializer(required=False)

    def validate_sign_up(self, values: dict[str, Any]) -> SignUp:
        return SignUp(
            region=values["region"], time_zone=values["time_zone"], language=values["language"]
        )


class RefreshSessionSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField()


class SessionTokensSerializer(serializers.Serializer[SessionTokens]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
    role = serializers.ChoiceField(APP_ROLES)
