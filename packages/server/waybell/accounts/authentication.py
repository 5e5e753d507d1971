from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from waybell.accounts.models import User
from waybell.accounts.tokens import get_token_user


class SessionTokenAuthentication(JWTAuthentication):
    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        return get_token_user(validated_token)
