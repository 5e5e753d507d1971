import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.core.validators
import django.db.models.constraints
import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="TimetableVersion",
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
                ("version", models.UUIDField(default=uuid.uuid4)),
            ],
        ),
        migrations.CreateModel(
            name="Vehicle",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("label", models.CharField(help_text="The name on the map, such as Bus 12.", max_length=60)),
                ("plate", models.CharField(max_length=20)),
                ("mode", models.CharField(choices=[("fleet", "Fleet"), ("school", "School")], max_length=10)),
                (
                    "device_id",
                    models.CharField(
                        blank=True,
                        help_text="The identifier that the vehicle's tracker sends.",
                        max_length=100,
                        verbose_name="device ID",
                    ),
                ),
                ("driver_name", models.CharField(blank=True, max_length=80)),
                ("driver_phone", models.CharField(blank=True, max_length=30)),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
            ],
            options={
                "ordering": ("label",),
            },
        ),
        migrations.CreateModel(
            name="Route",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=120)),
                (
                    "short_name",
                    models.CharField(
                        blank=True, help_text="A few characters for the route's badge, such as 12.", max_length=12
                    ),
                ),
                (
                    "color",
                    models.CharField(
                        default="#0761E0",
                        max_length=7,
                        validators=[
                            django.core.validators.RegexValidator(
                                "^#[0-9A-Fa-f]{6}\\Z", "Enter a color such as #0761E0."
                            )
                        ],
                    ),
                ),
                ("mode", models.CharField(choices=[("fleet", "Fleet"), ("school", "School")], max_length=10)),
                ("polyline", models.JSONField(blank=True, default=list)),
                (
                    "scans_boarding_only",
                    models.BooleanField(
                        default=False,
                        help_text="Students scan only when they board, so a missing exit scan raises no alert.",
                    ),
                ),
                ("external_id", models.CharField(blank=True, max_length=255, verbose_name="external ID")),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
            ],
            options={
                "ordering": ("name",),
            },
        ),
        migrations.CreateModel(
            name="Site",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=120)),
                ("address", models.CharField(blank=True, max_length=200)),
                (
                    "lat",
                    models.FloatField(
                        blank=True,
                        null=True,
                        validators=[
                            django.core.validators.MinValueValidator(-90),
                            django.core.validators.MaxValueValidator(90),
                        ],
                        verbose_name="latitude",
                    ),
                ),
                (
                    "lng",
                    models.FloatField(
                        blank=True,
                        null=True,
                        validators=[
                            django.core.validators.MinValueValidator(-180),
                            django.core.validators.MaxValueValidator(180),
                        ],
                        verbose_name="longitude",
                    ),
                ),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
            ],
            options={
                "ordering": ("name",),
            },
        ),
        migrations.CreateModel(
            name="Stop",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=120)),
                (
                    "lat",
                    models.FloatField(
                        validators=[
                            django.core.validators.MinValueValidator(-90),
                            django.core.validators.MaxValueValidator(90),
                        ],
                        verbose_name="latitude",
                    ),
                ),
                (
                    "lng",
                    models.FloatField(
                        validators=[
                            django.core.validators.MinValueValidator(-180),
                            django.core.validators.MaxValueValidator(180),
                        ],
                        verbose_name="longitude",
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[("school", "School"), ("depot", "Depot"), ("pickup", "Pickup"), ("other", "Other")],
                        default="pickup",
                        max_length=10,
                    ),
                ),
                (
                    "external_id",
                    models.CharField(
                        blank=True,
                        help_text="The stop's identifier in an imported file.",
                        max_length=255,
                        verbose_name="external ID",
                    ),
                ),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
            ],
            options={
                "ordering": ("name",),
            },
        ),
        migrations.CreateModel(
            name="RouteStop",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("index", models.PositiveSmallIntegerField()),
                (
                    "route",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="route_stops",
                        to="fleet.route",
                    ),
                ),
                (
                    "stop",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="route_stops", to="fleet.stop"
                    ),
                ),
            ],
            options={
                "ordering": ("index",),
            },
        ),
        migrations.CreateModel(
            name="VehicleState",
            fields=[
                (
                    "vehicle",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="state",
                        serialize=False,
                        to="fleet.vehicle",
                    ),
                ),
                ("lat", models.FloatField(null=True)),
                ("lng", models.FloatField(null=True)),
                ("heading_deg", models.PositiveSmallIntegerField(default=0)),
                ("speed_kmh", models.FloatField(default=0)),
                ("last_update", models.DateTimeField(null=True)),
                ("stopped_since", models.DateTimeField(null=True)),
                ("current_trip_id", models.UUIDField(null=True)),
                ("route_id", models.UUIDField(null=True)),
                ("version", models.PositiveBigIntegerField(default=1)),
                ("last_contact_at", models.DateTimeField(null=True)),
                ("jump_points", models.JSONField(null=True)),
            ],
        ),
        migrations.AddField(
            model_name="vehicle",
            name="routes",
            field=models.ManyToManyField(blank=True, related_name="vehicles", to="fleet.route"),
        ),
        migrations.AddField(
            model_name="vehicle",
            name="site",
            field=models.ForeignKey(
                blank=True,
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="vehicles",
                to="fleet.site",
            ),
        ),
        migrations.CreateModel(
            name="ScheduledRun",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=120)),
                (
                    "stop_times",
                    django.contrib.postgres.fields.ArrayField(base_field=models.PositiveIntegerField(), size=None),
                ),
                (
                    "days",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.PositiveSmallIntegerField(
                            choices=[
                                (0, "Sunday"),
                                (1, "Monday"),
                                (2, "Tuesday"),
                                (3, "Wednesday"),
                                (4, "Thursday"),
                                (5, "Friday"),
                                (6, "Saturday"),
                            ]
                        ),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                ("start_date", models.DateField(blank=True, null=True, verbose_name="first date")),
                ("end_date", models.DateField(blank=True, null=True, verbose_name="last date")),
                (
                    "added_dates",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.DateField(), blank=True, default=list, size=None
                    ),
                ),
                (
                    "removed_dates",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.DateField(), blank=True, default=list, size=None
                    ),
                ),
                ("runs_on_holidays", models.BooleanField(default=False)),
                ("external_id", models.CharField(blank=True, max_length=300, verbose_name="external ID")),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
                (
                    "route",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="runs", to="fleet.route"
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="runs",
                        to="fleet.vehicle",
                    ),
                ),
            ],
            options={
                "verbose_name": "run",
            },
        ),
        migrations.CreateModel(
            name="RunAssignment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("date", models.DateField()),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
                (
                    "run",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="assignments",
                        to="fleet.scheduledrun",
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="run_assignments", to="fleet.vehicle"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Position",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "vehicle_id", "time", blank=True, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("time", models.DateTimeField()),
                ("lat", models.FloatField()),
                ("lng", models.FloatField()),
                ("speed_kmh", models.FloatField()),
                ("heading_deg", models.PositiveSmallIntegerField()),
                (
                    "vehicle",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        related_name="positions",
                        to="fleet.vehicle",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Document",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                (
                    "subject",
                    models.CharField(
                        choices=[("vehicle", "Vehicle"), ("driver", "Driver")],
                        default="vehicle",
                        max_length=10,
                        verbose_name="belongs to",
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        help_text="For example: Registration, or Driver's license.",
                        max_length=80,
                        verbose_name="document",
                    ),
                ),
                ("expires_on", models.DateField(db_index=True)),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="documents", to="fleet.vehicle"
                    ),
                ),
            ],
            options={
                "ordering": ("expires_on",),
            },
        ),
        migrations.CreateModel(
            name="Holiday",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=120)),
                ("date", models.DateField()),
                (
                    "end_date",
                    models.DateField(
                        blank=True, help_text="For a break of several days.", null=True, verbose_name="last date"
                    ),
                ),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
            ],
            options={
                "ordering": ("date",),
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("end_date__gte", models.F("date"))),
                        name="holiday_ordered_dates",
                        violation_error_message="The last date cannot be before the first date.",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="ServiceException",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("date", models.DateField()),
                ("reason", models.CharField(blank=True, help_text="For example: Snow day.", max_length=120)),
                (
                    "kind",
                    models.CharField(
                        choices=[("delay", "Shift times"), ("cancel", "Cancel runs")],
                        max_length=10,
                        verbose_name="change",
                    ),
                ),
                (
                    "delay_minutes",
                    models.SmallIntegerField(
                        default=0,
                        help_text="Use a negative number for an early dismissal.",
                        validators=[
                            django.core.validators.MinValueValidator(-720),
                            django.core.validators.MaxValueValidator(720),
                        ],
                    ),
                ),
                (
                    "departures_from",
                    models.TimeField(
                        blank=True, help_text="Change only runs that depart at or after this time.", null=True
                    ),
                ),
                (
                    "departures_until",
                    models.TimeField(
                        blank=True, help_text="Change only runs that depart at or before this time.", null=True
                    ),
                ),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
                (
                    "routes",
                    models.ManyToManyField(
                        blank=True,
                        help_text="Leave empty to change every route.",
                        related_name="service_exceptions",
                        to="fleet.route",
                    ),
                ),
            ],
            options={
                "verbose_name": "service change",
                "ordering": ("-date",),
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("departures_until__gte", models.F("departures_from"))),
                        name="service_exception_ordered_times",
                        violation_error_message="“Departures until” cannot be before “Departures from”.",
                    )
                ],
            },
        ),
        migrations.AddConstraint(
            model_name="stop",
            constraint=models.UniqueConstraint(
                condition=models.Q(("external_id", ""), _negated=True),
                fields=("organization", "external_id"),
                name="stop_unique_external_id",
                violation_error_message="Another stop already has this external ID.",
            ),
        ),
        migrations.AddConstraint(
            model_name="routestop",
            constraint=models.UniqueConstraint(
                deferrable=django.db.models.constraints.Deferrable["DEFERRED"],
                fields=("route", "index"),
                name="route_stop_unique_index",
            ),
        ),
        migrations.AddField(
            model_name="vehiclestate",
            name="organization",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
            ),
        ),
        migrations.AddConstraint(
            model_name="vehicle",
            constraint=models.UniqueConstraint(
                condition=models.Q(("device_id", ""), _negated=True),
                fields=("organization", "device_id"),
                name="vehicle_unique_device_id",
                violation_error_message="Another vehicle already has this device ID.",
            ),
        ),
        migrations.AddConstraint(
            model_name="scheduledrun",
            constraint=models.UniqueConstraint(
                condition=models.Q(("external_id", ""), _negated=True),
                fields=("organization", "external_id"),
                name="run_unique_external_id",
            ),
        ),
        migrations.AddConstraint(
            model_name="scheduledrun",
            constraint=models.CheckConstraint(
                condition=models.Q(("end_date__gte", models.F("start_date"))),
                name="run_ordered_dates",
                violation_error_message="The last date cannot be before the first date.",
            ),
        ),
        migrations.AddConstraint(
            model_name="runassignment",
            constraint=models.UniqueConstraint(fields=("run", "date"), name="run_assignment_unique_date"),
        ),
        migrations.AddIndex(
            model_name="position",
            index=django.contrib.postgres.indexes.BrinIndex(
                autosummarize=True, fields=["time"], name="position_time_brin"
            ),
        ),
    ]
