"""Bearer tokens, each bound to a Session row so that it can be revoked at once."""

from dataclasses import dataclass
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from chorong.accounts.models import Session, User
from chorong.common.after_commit import publish_after_commit

SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    role: str


def create_session(*, user: User) -> SessionTokens:
    session = Session.objects.create(user=user, expires_at=timezone.now() + RefreshToken.lifetime)
    return _issue_tokens(session)


def refresh_session(*, refresh_token: str) -> SessionTokens:
    """Extend the session. The earlier refresh token stays valid, so a lost response is harmless."""
    session = _get_session(RefreshToken, refresh_token)
    Session.objects.filter(id=session.id).update(expires_at=timezone.now() + RefreshToken.lifetime)
    return _issue_tokens(session)


def authenticate_access_token(access_token: str) -> Session:
    """Return the token's session with its user loaded, or raise AuthenticationFailed."""
    return _get_session(AccessToken, access_token)


def get_session_group(session_id: UUID) -> str:
    """Return the channel-layer group that the session's WebSockets join."""
    return f"session.{session_id}"


def revoke_session(*, session: Session) -> None:
    Session.objects.filter(id=session.id).delete()
    close_session_sockets(session=session)


def revoke_user_sessions(*, user: User) -> None:
    for session in user.sessions.all():
        revoke_session(session=session)


def close_session_sockets(*, session: Session) -> None:
    publish_after_commit([(get_session_group(session.id), {"type": "session.revoked"})])


def _issue_tokens(session: Session) -> SessionTokens:
    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return SessionTokens(
        access_token=str(refresh_token.access_token),
        refresh_token=str(refresh_token),
        role=session.user.role,
    )


def _get_session(token_class: type[Token], encoded_token: str) -> Session:
    try:
        token = token_class(encoded_token)  # type: ignore[arg-type]
        return Session.objects.select_related("user").get(
            id=token[SESSION_ID_CLAIM], user__is_active=True
        )
    except (TokenError, Session.DoesNotExist) as error:
        raise AuthenticationFailed("The token is invalid, expired or revoked.") from error
