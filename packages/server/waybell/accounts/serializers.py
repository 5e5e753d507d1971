from dataclasses import dataclass
from datetime import timedelta
from pathlib import PurePosixPath
from typing import Any, TypeVar
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from django.db.models import Model
from django.utils import timezone
from rest_framework import serializers

from waybell.accounts.models import (
    MAX_EMAIL_LENGTH,
    MAX_LOGO_TEXT_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PUSH_TOKEN_LENGTH,
    Membership,
    Mode,
    Organization,
    Role,
    User,
)
from waybell.accounts.photos import MAX_PHOTO_BYTES
from waybell.accounts.tokens import TokenPair
from waybell.core.errors import PayloadTooLargeError
from waybell.core.phone_numbers import normalize_phone_number
from waybell.core.serializers import CamelCaseSerializer, RecordSerializer

ModelT = TypeVar("ModelT", bound=Model)


class LoginSerializer(CamelCaseSerializer[None]):
    email = serializers.CharField(max_length=MAX_EMAIL_LENGTH)
    password = serializers.CharField(max_length=1024, trim_whitespace=False)


class RefreshTokenSerializer(CamelCaseSerializer[None]):
    refresh_token = serializers.CharField()


class TokenPairSerializer(RecordSerializer[TokenPair]):
    session_token = serializers.CharField()
    refresh_token = serializers.CharField()


@dataclass(frozen=True)
class Profile:
    user: User
    active_organization_id: UUID | None
    role: str | None


class MeSerializer(RecordSerializer[Profile]):
    id = serializers.UUIDField(source="user.id")
    org_ids = serializers.SerializerMethodField()
    active_org_id = serializers.UUIDField(source="active_organization_id", allow_null=True)
    name = serializers.CharField(source="user.name")
    email = serializers.CharField(source="user.email")
    phone = serializers.SerializerMethodField()
    photo_url = serializers.SerializerMethodField()
    role = serializers.ChoiceField(Role.choices, allow_null=True)
    push_token = serializers.SerializerMethodField()

    def get_org_ids(self, profile: Profile) -> list[UUID]:
        return list(profile.user.memberships.order_by("created_at").values_list("organization_id", flat=True))

    def get_phone(self, profile: Profile) -> str | None:
        return profile.user.phone or None

    def get_photo_url(self, profile: Profile) -> str | None:
        """Requires the bearer token. Each upload has a new URL, so image caches never show a replaced photo."""
        if not profile.user.photo.name:
            return None
        version = PurePosixPath(profile.user.photo.name).stem
        return str(self.context["request"].build_absolute_uri(f"/me/photo?version={version}"))

    def get_push_token(self, profile: Profile) -> str | None:
        return profile.user.push_token or None


class PartialUpdateSerializer(CamelCaseSerializer[ModelT]):
    def update(self, instance: ModelT, validated_data: dict[str, Any]) -> ModelT:
        """Write only the submitted columns, so that concurrent changes to other columns survive."""
        for name, value in validated_data.items():
            setattr(instance, name, value)
        instance.save(update_fields=list(validated_data))
        return instance


class OptionalTextField(serializers.CharField):
    """Text that the client clears with null or an empty string. Both are stored as an empty string."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, allow_blank=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> str:
        return super().run_validation(data) or ""


class PhoneNumberField(OptionalTextField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_phone_number(super().to_internal_value(data))


class MeUpdateSerializer(PartialUpdateSerializer[User]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    phone = PhoneNumberField()
    active_org_id = serializers.UUIDField(source="active_organization_id")
    push_token = OptionalTextField(max_length=MAX_PUSH_TOKEN_LENGTH)


class PhotoUploadSerializer(CamelCaseSerializer[None]):
    photo = serializers.FileField()

    def validate_photo(self, photo: UploadedFile[bytes]) -> UploadedFile[bytes]:
        if (photo.size or 0) > MAX_PHOTO_BYTES:
            raise PayloadTooLargeError(f"photo exceeds {MAX_PHOTO_BYTES} bytes.")
        return photo


class OrganizationSerializer(RecordSerializer[Membership]):
    id = serializers.UUIDField(source="organization.id")
    name = serializers.CharField(source="organization.name")
    contact_phone = serializers.SerializerMethodField()
    logo_text = serializers.CharField(source="organization.logo_text")
    modes = serializers.ListField(source="organization.modes", child=serializers.ChoiceField(Mode.choices))
    time_zone = serializers.CharField(source="organization.time_zone")
    utc_offset_minutes = serializers.SerializerMethodField()
    role = serializers.ChoiceField(Role.choices)

    def get_contact_phone(self, membership: Membership) -> str | None:
        return membership.organization.contact_phone or None

    def get_utc_offset_minutes(self, membership: Membership) -> int:
        utc_offset = timezone.localtime(timezone=membership.organization.zone).utcoffset() or timedelta()
        return utc_offset // timedelta(minutes=1)


class OrganizationUpdateSerializer(PartialUpdateSerializer[Organization]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    contact_phone = PhoneNumberField()
    logo_text = OptionalTextField(max_length=MAX_LOGO_TEXT_LENGTH)
