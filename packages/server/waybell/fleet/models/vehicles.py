"""Vehicles, the sites where they are based, and their documents."""

from django.core.exceptions import ValidationError
from django.db import models

from waybell.accounts.models import Mode, OrganizationScopedModel
from waybell.fleet.models.limits import LATITUDE_VALIDATORS, LONGITUDE_VALIDATORS, MAX_NAME_LENGTH


class Site(OrganizationScopedModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    address = models.CharField(max_length=200, blank=True)
    lat = models.FloatField("latitude", null=True, blank=True, validators=LATITUDE_VALIDATORS)
    lng = models.FloatField("longitude", null=True, blank=True, validators=LONGITUDE_VALIDATORS)

    class Meta:
        ordering = ("name",)

    def __str__(self) -> str:
        return self.name

    def clean(self) -> None:
        if (self.lat is None) != (self.lng is None):
            raise ValidationError("Enter both latitude and longitude, or neither.")


class Vehicle(OrganizationScopedModel):
    label = models.CharField(max_length=60, help_text="The name on the map, such as Bus 12.")
    plate = models.CharField(max_length=20)
    mode = models.CharField(max_length=10, choices=Mode)
    device_id = models.CharField(
        "device ID",
        max_length=100,
        blank=True,
        help_text="The identifier that the vehicle's tracker sends.",
    )
    driver_name = models.CharField(max_length=80, blank=True)
    driver_phone = models.CharField(max_length=30, blank=True)
    site = models.ForeignKey(Site, on_delete=models.SET_NULL, null=True, blank=True, related_name="vehicles")
    # The assignment order is the order of the join table's ids.
    routes = models.ManyToManyField("fleet.Route", blank=True, related_name="vehicles")

    class Meta:
        ordering = ("label",)
        constraints = (
            models.UniqueConstraint(
                fields=("organization", "device_id"),
                condition=~models.Q(device_id=""),
                name="vehicle_unique_device_id",
                violation_error_message="Another vehicle already has this device ID.",
            ),
        )

    def __str__(self) -> str:
        return self.label


class DocumentSubject(models.TextChoices):
    VEHICLE = "vehicle"
    DRIVER = "driver"


class Document(OrganizationScopedModel):
    """A document of a vehicle, or of its driver, that has to be renewed."""

    vehicle = models.ForeignKey(Vehicle, on_delete=models.CASCADE, related_name="documents")
    subject = models.CharField("belongs to", max_length=10, choices=DocumentSubject, default=DocumentSubject.VEHICLE)
    kind = models.CharField("document", max_length=80, help_text="For example: Registration, or Driver's license.")
    expires_on = models.DateField(db_index=True)

    class Meta:
        ordering = ("expires_on",)

    def __str__(self) -> str:
        return self.kind
