from rest_framework import status

from waybell.core.errors import ApiError


class BadCredentialsError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "bad_credentials"
    default_detail = "The e-mail or password is incorrect."


class InvalidTokenError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_token"
    default_detail = "The token is malformed, expired or revoked."


class AccountDisabledError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "account_disabled"
    default_detail = "The account is disabled."


class AccessRemovedError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "access_removed"
    default_detail = "The user is not a member of the organization."


class AdminRequiredError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "admin_required"
    default_detail = "The request requires the admin role."


class LoginLockedError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "login_locked"
    default_detail = "Sign-in is locked after repeated failures."

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__()
        # DRF sends the attribute named wait as the Retry-After header.
        self.wait = retry_after_seconds
