from types import SimpleNamespace
from typing import Any

from django.db.models import Count, Min, QuerySet
from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from waybell.accounts.scoping import OrganizationScopedView, get_request_user
from waybell.alerts.filters import ORDERING_BY_SORT, AlertFilter
from waybell.alerts.models import Alert, AlertStatus
from waybell.alerts.serializers import AlertSerializer, AlertStatusSerializer, AlertSummarySerializer
from waybell.alerts.services import update_alert_status
from waybell.core.pagination import CursorPage


class AlertPage(CursorPage):
    max_page_size = 200

    def get_ordering(self, request: Request, queryset: QuerySet[Any, Any], view: APIView) -> tuple[str, ...]:
        """Keep the order that AlertFilter chose."""
        return tuple(str(field) for field in queryset.query.order_by)


class AlertListView(OrganizationScopedView[Alert]):
    """Alerts raised in a range of at most 90 days, in the organization's time zone."""

    queryset = Alert.objects.order_by(ORDERING_BY_SORT["newest"])
    serializer_class = AlertSerializer
    filter_backends = (DjangoFilterBackend,)
    filterset_class = AlertFilter
    pagination_class = AlertPage

    @extend_schema(responses=AlertSerializer(many=True))
    def get(self, request: Request) -> Response:
        page = self.paginate_queryset(self.filter_queryset(self.get_queryset()))
        return self.get_paginated_response(self.get_serializer(page, many=True).data)


class AlertSummaryView(OrganizationScopedView[Alert]):
    """Open alerts of any date."""

    queryset = Alert.objects.filter(status=AlertStatus.OPEN)

    @extend_schema(responses=AlertSummarySerializer)
    def get(self, request: Request) -> Response:
        summary = self.get_queryset().aggregate(open_count=Count("*"), oldest_open_at=Min("created_at"))
        return Response(AlertSummarySerializer(SimpleNamespace(**summary)).data)


class AlertDetailView(OrganizationScopedView[Alert]):
    """One alert. Repeating its status changes nothing, and a backward move returns 409."""

    queryset = Alert.objects.all()
    serializer_class = AlertSerializer
    lookup_field = "id"

    def get(self, request: Request, **kwargs: Any) -> Response:
        return Response(AlertSerializer(self.get_object()).data)

    @extend_schema(request=AlertStatusSerializer)
    def patch(self, request: Request, **kwargs: Any) -> Response:
        alert = self.get_object()
        body = AlertStatusSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        status = body.validated_data["status"]
        alert = update_alert_status(alert_id=alert.id, status=status, user=get_request_user(request))
        return Response(AlertSerializer(alert).data)
