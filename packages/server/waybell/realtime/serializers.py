from rest_framework import serializers

from waybell.core.serializers import CamelCaseSerializer


class AuthenticateMessageSerializer(CamelCaseSerializer[None]):
    type = serializers.ChoiceField(["authenticate"])
    token = serializers.CharField(help_text="A session token.")
    organization_id = serializers.UUIDField()
