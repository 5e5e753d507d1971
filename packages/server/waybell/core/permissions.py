from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission

if TYPE_CHECKING:
    from rest_framework.request import Request
    from rest_framework.views import APIView


class DenyAll(BasePermission):
    """The default permission, so that a view which states no access rule serves nobody."""

    def has_permission(self, request: "Request", view: "APIView") -> bool:
        return False
