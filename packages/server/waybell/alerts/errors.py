from rest_framework import status

from waybell.core.errors import ApiError


class InvalidStatusTransitionError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "invalid_status_transition"
    default_detail = "An alert's status moves only forward."
