"""Session tokens and refresh tokens. Both name a LoginSession, so they can be revoked."""

from dataclasses import dataclass
from datetime import UTC, datetime

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from waybell.accounts.errors import AccountDisabledError, InvalidTokenError
from waybell.accounts.models import LoginSession, User

SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class TokenPair:
    session_token: str
    refresh_token: str


def create_login_session(*, user: User) -> TokenPair:
    refresh_token = RefreshToken.for_user(user)
    session = LoginSession.objects.create(
        user=user, auth_hash=user.get_session_auth_hash(), expires_at=get_token_expiry(refresh_token)
    )
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return TokenPair(session_token=str(refresh_token.access_token), refresh_token=str(refresh_token))


def refresh_login_session(*, refresh_token: str) -> TokenPair:
    token = _decode_refresh_token(refresh_token)
    get_token_user(token)
    return TokenPair(session_token=str(token.access_token), refresh_token=refresh_token)


def revoke_login_session(*, refresh_token: str) -> None:
    LoginSession.objects.filter(id=_decode_refresh_token(refresh_token)[SESSION_ID_CLAIM]).delete()


def decode_session_token(session_token: str) -> AccessToken:
    try:
        return AccessToken(session_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidTokenError from error


def get_token_user(token: Token) -> User:
    """Return the token's user, or raise InvalidTokenError if it is revoked, or AccountDisabledError."""
    session = LoginSession.objects.select_related("user").filter(id=token.get(SESSION_ID_CLAIM)).first()
    if session is None or session.auth_hash != session.user.get_session_auth_hash():
        raise InvalidTokenError
    if not session.user.is_active:
        raise AccountDisabledError
    return session.user


def get_token_expiry(token: Token) -> datetime:
    return datetime.fromtimestamp(token["exp"], UTC)


def _decode_refresh_token(refresh_token: str) -> RefreshToken:
    try:
        return RefreshToken(refresh_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidTokenError from error
