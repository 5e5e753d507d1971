from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from waybell.core.health import Health, check_health
from waybell.core.serializers import RecordSerializer


class HealthSerializer(RecordSerializer[Health]):
    database = serializers.BooleanField()
    redis = serializers.BooleanField()
    worker = serializers.BooleanField()


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    @extend_schema(responses={200: HealthSerializer, 503: HealthSerializer})
    def get(self, request: Request) -> Response:
        """Report each service. The status is 503 only without the database: ingest and reads need nothing else."""
        health = check_health()
        status_code = status.HTTP_200_OK if health.database else status.HTTP_503_SERVICE_UNAVAILABLE
        return Response(HealthSerializer(health).data, status=status_code)
