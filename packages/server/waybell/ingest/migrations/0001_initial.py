import uuid

import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("fleet", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="DeviceRejection",
            fields=[
                (
                    "vehicle",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="last_rejection",
                        serialize=False,
                        to="fleet.vehicle",
                    ),
                ),
                (
                    "code",
                    models.CharField(
                        choices=[
                            ("unknown_device", "No vehicle has this device ID"),
                            ("key_not_allowed", "The tracker's key is limited to another vehicle"),
                            ("invalid_record", "A required field was missing or unreadable"),
                            ("no_fix", "The tracker had no GPS fix"),
                            ("invalid_coordinates", "The coordinates were unreadable or out of range"),
                            ("invalid_timestamp", "The time was missing or unreadable"),
                            ("future_timestamp", "The time was in the future; check the tracker's clock"),
                            ("expired_timestamp", "The time was too far in the past"),
                            ("implausible_jump", "The position was too far from the previous one"),
                        ],
                        max_length=32,
                    ),
                ),
                ("rejected_at", models.DateTimeField()),
            ],
        ),
        migrations.CreateModel(
            name="IngestKey",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=80)),
                ("key_hash", models.CharField(editable=False, max_length=64)),
                ("key_prefix", models.CharField(editable=False, max_length=12, verbose_name="starts with")),
                (
                    "speed_unit",
                    models.CharField(
                        choices=[
                            ("knots", "Knots (Traccar Client)"),
                            ("mps", "Meters per second (OsmAnd)"),
                            ("kmh", "Kilometers per hour"),
                            ("mph", "Miles per hour"),
                        ],
                        default="knots",
                        help_text="The unit in which a phone tracker sends its speed.",
                        max_length=8,
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("revoked_at", models.DateTimeField(editable=False, null=True)),
                (
                    "created_by",
                    models.ForeignKey(
                        editable=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        blank=True,
                        help_text="Limits the key to one vehicle. Leave empty for a key that serves all vehicles.",
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="ingest_keys",
                        to="fleet.vehicle",
                    ),
                ),
            ],
            options={
                "verbose_name": "tracker key",
                "constraints": [models.UniqueConstraint(fields=("key_hash",), name="ingest_key_hash_unique")],
            },
        ),
        migrations.CreateModel(
            name="UnknownDevice",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("device_id", models.CharField(max_length=128, verbose_name="device ID")),
                ("first_seen_at", models.DateTimeField(verbose_name="first seen")),
                ("last_seen_at", models.DateTimeField(verbose_name="last seen")),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("organization", "device_id"), name="unknown_device_unique")
                ],
            },
        ),
    ]
