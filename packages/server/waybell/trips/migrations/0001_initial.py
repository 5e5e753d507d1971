import uuid

import django.db.models.deletion
import django.db.models.functions.text
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("fleet", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="MatcherRecord",
            fields=[
                (
                    "vehicle",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="matcher_record",
                        serialize=False,
                        to="fleet.vehicle",
                    ),
                ),
                ("data", models.TextField()),
            ],
        ),
        migrations.CreateModel(
            name="SegmentHistory",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "from_stop_id", "to_stop_id", blank=True, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("from_stop_id", models.UUIDField()),
                ("to_stop_id", models.UUIDField()),
                ("samples", models.JSONField()),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Trip",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("vehicle_label", models.CharField(max_length=60)),
                ("route_name", models.CharField(blank=True, max_length=120)),
                ("run_name", models.CharField(blank=True, max_length=120)),
                ("service_date", models.DateField(null=True)),
                (
                    "state",
                    models.CharField(
                        choices=[("active", "Active"), ("completed", "Completed"), ("cancelled", "Cancelled")],
                        default="active",
                        max_length=10,
                    ),
                ),
                ("has_departed", models.BooleanField(default=True)),
                ("started_at", models.DateTimeField()),
                ("ended_at", models.DateTimeField(null=True)),
                ("delay_seconds", models.IntegerField(null=True)),
                ("distance_meters", models.PositiveIntegerField(default=0)),
                ("stop_count", models.PositiveIntegerField(default=0)),
                ("stops", models.JSONField(default=list)),
                ("arrival_times", models.JSONField(default=list)),
                ("trace", models.JSONField(default=list)),
                ("transferred_at", models.DateTimeField(null=True)),
                ("replaced_vehicle_id", models.UUIDField(null=True)),
                ("version", models.PositiveBigIntegerField(default=1)),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
                (
                    "route",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="trips",
                        to="fleet.route",
                    ),
                ),
                (
                    "run",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="trips",
                        to="fleet.scheduledrun",
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="trips",
                        to="fleet.vehicle",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Attendance",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("vehicle_label", models.CharField(max_length=60)),
                ("stop_index", models.PositiveIntegerField(null=True)),
                ("stop_name", models.CharField(blank=True, max_length=120)),
                ("student_ref", models.CharField(max_length=64, verbose_name="student reference")),
                ("event", models.CharField(choices=[("boarded", "Boarded"), ("alighted", "Alighted")], max_length=10)),
                ("at", models.DateTimeField()),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.organization"
                    ),
                ),
                (
                    "stop",
                    models.ForeignKey(
                        null=True, on_delete=django.db.models.deletion.SET_NULL, related_name="+", to="fleet.stop"
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="attendance",
                        to="fleet.vehicle",
                    ),
                ),
                (
                    "trip",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="attendance",
                        to="trips.trip",
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "attendance",
            },
        ),
        migrations.AddIndex(
            model_name="trip",
            index=models.Index(fields=["organization", "-started_at"], name="trip_organization_start"),
        ),
        migrations.AddIndex(
            model_name="trip",
            index=models.Index(fields=["organization", "state", "-started_at"], name="trip_state_start"),
        ),
        migrations.AddIndex(
            model_name="trip",
            index=models.Index(fields=["vehicle", "-started_at"], name="trip_vehicle_start"),
        ),
        migrations.AddIndex(
            model_name="trip",
            index=models.Index(fields=["route", "-started_at"], name="trip_route_start"),
        ),
        migrations.AddIndex(
            model_name="trip",
            index=models.Index(fields=["run", "service_date"], name="trip_run_date"),
        ),
        migrations.AddIndex(
            model_name="trip",
            index=models.Index(fields=["ended_at"], name="trip_end"),
        ),
        migrations.AddIndex(
            model_name="trip",
            index=models.Index(
                condition=models.Q(("replaced_vehicle_id__isnull", False)),
                fields=["replaced_vehicle_id"],
                name="trip_replaced_vehicle",
            ),
        ),
        migrations.AddIndex(
            model_name="attendance",
            index=models.Index(fields=["organization", "student_ref", "at"], name="attendance_student_time"),
        ),
        migrations.AddIndex(
            model_name="attendance",
            index=models.Index(
                models.F("organization"),
                django.db.models.functions.text.Upper("student_ref"),
                name="attendance_student_upper",
            ),
        ),
        migrations.AddIndex(
            model_name="attendance",
            index=models.Index(fields=["organization", "at"], name="attendance_organization_time"),
        ),
        migrations.AddConstraint(
            model_name="attendance",
            constraint=models.UniqueConstraint(
                fields=("vehicle", "at", "student_ref", "event"), name="attendance_unique_scan"
            ),
        ),
    ]
