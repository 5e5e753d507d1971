import uuid

import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
import django.utils.timezone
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
            name="AlertSettings",
            fields=[
                (
                    "organization",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="alert_settings",
                        serialize=False,
                        to="accounts.organization",
                    ),
                ),
                (
                    "speed_limit_kmh",
                    models.PositiveSmallIntegerField(
                        default=100,
                        help_text="100 km/h is 62 mph.",
                        validators=[
                            django.core.validators.MinValueValidator(10),
                            django.core.validators.MaxValueValidator(250),
                        ],
                        verbose_name="speed limit (km/h)",
                    ),
                ),
                (
                    "overspeed_seconds",
                    models.PositiveSmallIntegerField(
                        default=30,
                        help_text="A shorter burst raises no alert.",
                        validators=[
                            django.core.validators.MinValueValidator(5),
                            django.core.validators.MaxValueValidator(600),
                        ],
                        verbose_name="time over the limit (seconds)",
                    ),
                ),
                (
                    "off_route_meters",
                    models.PositiveSmallIntegerField(
                        default=250,
                        help_text="Applies to routes whose line follows the roads.",
                        validators=[
                            django.core.validators.MinValueValidator(50),
                            django.core.validators.MaxValueValidator(10000),
                        ],
                        verbose_name="distance from the route (meters)",
                    ),
                ),
                (
                    "off_route_seconds",
                    models.PositiveSmallIntegerField(
                        default=90,
                        help_text="A shorter detour raises no alert.",
                        validators=[
                            django.core.validators.MinValueValidator(5),
                            django.core.validators.MaxValueValidator(1800),
                        ],
                        verbose_name="time off the route (seconds)",
                    ),
                ),
                (
                    "running_late_minutes",
                    models.PositiveSmallIntegerField(
                        default=10,
                        help_text="How far a trip may fall behind its timetable.",
                        validators=[
                            django.core.validators.MinValueValidator(2),
                            django.core.validators.MaxValueValidator(120),
                        ],
                        verbose_name="running late after (minutes)",
                    ),
                ),
                (
                    "trip_not_started_minutes",
                    models.PositiveSmallIntegerField(
                        default=10,
                        help_text="Counted from the run's planned departure.",
                        validators=[
                            django.core.validators.MinValueValidator(2),
                            django.core.validators.MaxValueValidator(120),
                        ],
                        verbose_name="trip not started after (minutes)",
                    ),
                ),
                (
                    "signal_lost_minutes",
                    models.PositiveSmallIntegerField(
                        default=5,
                        help_text="Time without a position during a trip.",
                        validators=[
                            django.core.validators.MinValueValidator(2),
                            django.core.validators.MaxValueValidator(25),
                        ],
                        verbose_name="signal lost after (minutes)",
                    ),
                ),
                (
                    "exit_scan_minutes",
                    models.PositiveSmallIntegerField(
                        default=5,
                        help_text="Time that card readers get to upload their scans after a trip ends.",
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(60),
                        ],
                        verbose_name="wait for exit scans (minutes)",
                    ),
                ),
                (
                    "document_notice_days",
                    models.PositiveSmallIntegerField(
                        default=30,
                        help_text="A second alert follows on the expiry date.",
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(365),
                        ],
                        verbose_name="notice before a document expires (days)",
                    ),
                ),
                (
                    "escalation_minutes",
                    models.PositiveSmallIntegerField(
                        default=5,
                        help_text="Applies to SOS and missing exit scans that nobody has acknowledged.",
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(120),
                        ],
                        verbose_name="e-mail all admins after (minutes)",
                    ),
                ),
            ],
            options={
                "verbose_name": "alert settings",
                "verbose_name_plural": "alert settings",
            },
        ),
        migrations.CreateModel(
            name="CheckState",
            fields=[
                (
                    "organization",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="accounts.organization",
                    ),
                ),
                ("checked_at", models.DateTimeField()),
                ("running_since", models.DateTimeField()),
                ("feed_down_at", models.DateTimeField(null=True)),
                ("exit_scans_checked_at", models.DateTimeField()),
            ],
        ),
        migrations.CreateModel(
            name="EmailSubscription",
            fields=[
                (
                    "membership",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="email_subscription",
                        serialize=False,
                        to="accounts.membership",
                    ),
                ),
                (
                    "alert_types",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("sos", "SOS"),
                                ("student_not_alighted", "No exit scan"),
                                ("overspeed", "Overspeed"),
                                ("signal_lost", "Signal lost"),
                                ("off_route", "Off route"),
                                ("running_late", "Running late"),
                                ("trip_not_started", "Trip not started"),
                                ("login_locked", "Sign-in locked"),
                                ("document_expiry", "Document expiry"),
                            ],
                            max_length=32,
                        ),
                        blank=True,
                        default=list,
                        size=None,
                        verbose_name="alerts by e-mail",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Alert",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("sos", "SOS"),
                            ("student_not_alighted", "No exit scan"),
                            ("overspeed", "Overspeed"),
                            ("signal_lost", "Signal lost"),
                            ("off_route", "Off route"),
                            ("running_late", "Running late"),
                            ("trip_not_started", "Trip not started"),
                            ("login_locked", "Sign-in locked"),
                            ("document_expiry", "Document expiry"),
                        ],
                        max_length=32,
                    ),
                ),
                ("episode_key", models.CharField(editable=False, max_length=128)),
                ("message", models.TextField()),
                ("details", models.JSONField(blank=True, default=dict)),
                ("vehicle_label", models.TextField(blank=True, verbose_name="vehicle")),
                ("route_name", models.TextField(blank=True, verbose_name="route")),
                ("trip_id", models.UUIDField(blank=True, null=True)),
                ("user_ref", models.TextField(blank=True, verbose_name="user")),
                ("lat", models.FloatField(blank=True, null=True, verbose_name="latitude")),
                ("lng", models.FloatField(blank=True, null=True, verbose_name="longitude")),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, verbose_name="raised")),
                ("occurred_at", models.DateTimeField(verbose_name="condition began")),
                ("ended_at", models.DateTimeField(blank=True, null=True, verbose_name="condition ended")),
                (
                    "is_backfilled",
                    models.BooleanField(
                        default=False,
                        help_text="Found in positions that arrived late. Nobody is notified.",
                        verbose_name="from a late upload",
                    ),
                ),
                ("escalated_at", models.DateTimeField(blank=True, null=True, verbose_name="sent to all admins")),
                (
                    "status",
                    models.CharField(
                        choices=[("open", "Open"), ("acknowledged", "Acknowledged"), ("resolved", "Resolved")],
                        default="open",
                        max_length=16,
                    ),
                ),
                ("acknowledged_at", models.DateTimeField(blank=True, null=True)),
                ("acknowledged_by_name", models.TextField(blank=True, verbose_name="acknowledged by")),
                ("resolved_at", models.DateTimeField(blank=True, null=True)),
                ("resolved_by_name", models.TextField(blank=True, verbose_name="resolved by")),
                ("version", models.PositiveIntegerField(default=1, editable=False)),
                (
                    "acknowledged_by",
                    models.ForeignKey(
                        blank=True,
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
                    "resolved_by",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "route",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="alerts",
                        to="fleet.route",
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="alerts",
                        to="fleet.vehicle",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="AlertEmail",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("is_escalation", models.BooleanField(default=False, verbose_name="escalation")),
                ("next_attempt_at", models.DateTimeField(null=True, verbose_name="next attempt")),
                ("attempt_count", models.PositiveIntegerField(default=0, verbose_name="attempts")),
                ("sent_at", models.DateTimeField(blank=True, null=True, verbose_name="sent")),
                (
                    "alert",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="emails",
                        to="alerts.alert",
                    ),
                ),
                (
                    "recipient",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to=settings.AUTH_USER_MODEL
                    ),
                ),
            ],
            options={
                "verbose_name": "alert e-mail",
            },
        ),
        migrations.CreateModel(
            name="VehicleEpisode",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "vehicle", "type", blank=True, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("sos", "SOS"),
                            ("student_not_alighted", "No exit scan"),
                            ("overspeed", "Overspeed"),
                            ("signal_lost", "Signal lost"),
                            ("off_route", "Off route"),
                            ("running_late", "Running late"),
                            ("trip_not_started", "Trip not started"),
                            ("login_locked", "Sign-in locked"),
                            ("document_expiry", "Document expiry"),
                        ],
                        max_length=32,
                    ),
                ),
                ("start_timestamp", models.FloatField()),
                ("lat", models.FloatField()),
                ("lng", models.FloatField()),
                ("peak_value", models.FloatField()),
                ("trip_id", models.UUIDField(null=True)),
                ("is_confirmed", models.BooleanField()),
                ("clear_timestamp", models.FloatField(null=True)),
                ("is_backfilled", models.BooleanField(default=False)),
                (
                    "vehicle",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="fleet.vehicle",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="alert",
            index=models.Index(fields=["organization", "created_at"], name="alert_by_time"),
        ),
        migrations.AddIndex(
            model_name="alert",
            index=models.Index(fields=["organization", "status", "created_at"], name="alert_by_status"),
        ),
        migrations.AddIndex(
            model_name="alert",
            index=models.Index(
                condition=models.Q(("ended_at", None)),
                fields=["organization", "type", "created_at"],
                name="alert_ongoing",
            ),
        ),
        migrations.AddConstraint(
            model_name="alert",
            constraint=models.UniqueConstraint(
                fields=("organization", "type", "episode_key"), name="alert_unique_episode"
            ),
        ),
        migrations.AddConstraint(
            model_name="alert",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("acknowledged_at", None), ("resolved_at", None), ("status", "open")),
                    models.Q(("acknowledged_at__isnull", False), ("resolved_at", None), ("status", "acknowledged")),
                    models.Q(("resolved_at__isnull", False), ("status", "resolved")),
                    _connector="OR",
                ),
                name="alert_status_matches_history",
            ),
        ),
        migrations.AddIndex(
            model_name="alertemail",
            index=models.Index(
                condition=models.Q(("next_attempt_at__isnull", False)),
                fields=["next_attempt_at"],
                name="alert_email_pending",
            ),
        ),
        migrations.AddConstraint(
            model_name="alertemail",
            constraint=models.UniqueConstraint(
                fields=("alert", "recipient", "is_escalation"), name="alert_email_unique_recipient"
            ),
        ),
    ]
