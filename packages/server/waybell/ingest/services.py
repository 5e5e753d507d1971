"""Ingest keys, and the records that tell an admin why a vehicle is missing."""

import hashlib
import secrets
from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from waybell.accounts.models import Organization, User
from waybell.fleet.models import Vehicle
from waybell.ingest.models import (
    DeviceRejection,
    IngestKey,
    RejectionCode,
    SpeedUnit,
    UnknownDevice,
)

KEY_BYTE_COUNT = 20
KEY_PREFIX_LENGTH = 8
MAX_UNKNOWN_DEVICE_COUNT = 100


def hash_ingest_key(secret: str) -> str:
    """A generated key has 160 random bits, so a fast hash without a salt is sufficient."""
    return hashlib.sha256(secret.encode()).hexdigest()


def create_ingest_key(
    *,
    organization: Organization,
    name: str,
    vehicle: Vehicle | None = None,
    speed_unit: str = SpeedUnit.KNOTS,
    created_by: User | None = None,
    secret: str | None = None,
) -> tuple[IngestKey, str]:
    """Return the new key and its secret, which is generated unless given and is not stored."""
    if vehicle is not None and vehicle.organization_id != organization.id:
        raise ValueError(f"Vehicle {vehicle.id} is not in organization {organization.id}.")
    secret = secret or f"wb_{secrets.token_hex(KEY_BYTE_COUNT)}"
    key = IngestKey.objects.create(
        organization=organization,
        name=name,
        vehicle=vehicle,
        speed_unit=speed_unit,
        created_by=created_by,
        key_hash=hash_ingest_key(secret),
        key_prefix=secret[:KEY_PREFIX_LENGTH],
    )
    return key, secret


def revoke_ingest_key(*, key: IngestKey) -> None:
    if key.revoked_at is None:
        key.revoked_at = timezone.now()
        key.save(update_fields=["revoked_at"])


def find_active_keys(key_secrets: Sequence[str]) -> list[IngestKey | None]:
    """Return the key of each secret, or None if it is unknown or revoked."""
    key_hashes = [hash_ingest_key(secret) for secret in key_secrets]
    keys_by_hash = {key.key_hash: key for key in IngestKey.objects.filter(key_hash__in=key_hashes, revoked_at=None)}
    return [keys_by_hash.get(key_hash) for key_hash in key_hashes]


def record_rejections(*, codes_by_vehicle_id: Mapping[UUID, RejectionCode], now: datetime) -> None:
    DeviceRejection.objects.bulk_create(
        [
            DeviceRejection(vehicle_id=vehicle_id, code=code, rejected_at=now)
            for vehicle_id, code in sorted(codes_by_vehicle_id.items())
        ],
        update_conflicts=True,
        unique_fields=["vehicle"],
        update_fields=["code", "rejected_at"],
    )


def record_unknown_devices(*, organization_id: UUID, device_ids: Collection[str], now: datetime) -> None:
    """Keep the organization's MAX_UNKNOWN_DEVICE_COUNT most recently seen unknown device ids."""
    # The lock serializes the upsert and the deletion, which would otherwise deadlock with those
    # of another process.
    Organization.objects.select_for_update(no_key=True).filter(id=organization_id).exists()
    UnknownDevice.objects.bulk_create(
        [
            UnknownDevice(
                organization_id=organization_id,
                device_id=device_id,
                first_seen_at=now,
                last_seen_at=now,
            )
            for device_id in sorted(device_ids)[:MAX_UNKNOWN_DEVICE_COUNT]
        ],
        update_conflicts=True,
        unique_fields=["organization", "device_id"],
        update_fields=["last_seen_at"],
    )
    devices = UnknownDevice.objects.filter(organization_id=organization_id)
    oldest_devices = devices.order_by("-last_seen_at")[MAX_UNKNOWN_DEVICE_COUNT:]
    devices.filter(id__in=oldest_devices.values("id")).delete()


def exclude_provisioned_devices(devices: QuerySet[UnknownDevice]) -> QuerySet[UnknownDevice]:
    """Leave out the device ids that a vehicle has been given since they last reported."""
    vehicles = Vehicle.objects.filter(organization=OuterRef("organization"), device_id=OuterRef("device_id"))
    return devices.exclude(Exists(vehicles))
