from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import QuerySet

from waybell.accounts.models import Organization
from waybell.console.imports.cells import parse_choice, parse_identifier
from waybell.console.imports.lookups import RecordIndex
from waybell.console.imports.report import Problem
from waybell.console.imports.resource import ColumnField, RecordResource
from waybell.console.imports.spreadsheet import Column
from waybell.console.imports.text import get_match_key
from waybell.core.phone_numbers import normalize_phone_number
from waybell.fleet.models import Site, Vehicle, VehicleState
from waybell.fleet.publishing import publish_vehicles

VEHICLE_ALIASES = ("Bus", "Bus number", "Bus no", "Vehicle name", "Vehicle number")

NAME = Column("Vehicle", "The name on the map.", (*VEHICLE_ALIASES, "Name", "Label"), is_required=True)
PLATE = Column("Plate", "The license plate.", ("License plate", "Licence plate", "Registration"), is_required=True)
DEVICE_ID = Column("Device ID", "The identifier that its tracker sends.", ("Device", "Tracker", "Tracker ID", "IMEI"))
MODE = Column("Mode", "School or Fleet. New vehicles are School unless your organization is Fleet only.")
DRIVER = Column("Driver", "The driver's name.", ("Driver name",))
DRIVER_PHONE = Column("Driver phone", "For the app's Call driver button.", ("Phone", "Phone number"))
SITE = Column("Site", "Where it is based. A new name creates a site.", ("Depot", "Yard"))


def parse_phone_number(text: str) -> str:
    try:
        return normalize_phone_number(parse_identifier(text))
    except ValidationError as error:
        raise ValueError(f"“{text}” is not a phone number. {error.message}") from error


class VehicleResource(RecordResource):
    """A row updates the vehicle with its name or, if there is none, the vehicle with its plate."""

    label = ColumnField("label", NAME)
    plate = ColumnField("plate", PLATE)
    device_id = ColumnField("device_id", DEVICE_ID, empty_value="")
    mode = ColumnField("mode", MODE, saves_null_values=False)
    driver_name = ColumnField("driver_name", DRIVER, empty_value="")
    driver_phone = ColumnField("driver_phone", DRIVER_PHONE, parse_phone_number, empty_value="")
    site = ColumnField("site", SITE)

    class Meta:
        model = Vehicle
        fields = ("label", "plate", "device_id", "mode", "driver_name", "driver_phone", "site")

    def __init__(self, organization: Organization) -> None:
        super().__init__(organization)
        self.by_label = RecordIndex[Vehicle](self.records, lambda vehicle: vehicle.label)
        self.by_plate = RecordIndex[Vehicle](self.records, lambda vehicle: vehicle.plate)
        self.by_device_id = RecordIndex[Vehicle](self.records, lambda vehicle: vehicle.device_id)
        self.device_owners = {vehicle.device_id: vehicle for vehicle in self.records}
        self.sites = {get_match_key(site.name): site for site in Site.objects.filter(organization=organization)}
        self.saved_ids: list[Any] = []

        mode_labels = {mode.value: str(mode.label) for mode in organization.modes}
        self.fields["mode"].parse = lambda text: parse_choice(text, mode_labels)
        self.fields["label"].parse = self.by_label.check_leading_zeros
        self.fields["plate"].parse = self.by_plate.check_leading_zeros
        self.fields["device_id"].parse = lambda text: self.by_device_id.check_leading_zeros(parse_identifier(text))
        self.fields["site"].parse = self._get_or_create_site

    def get_queryset(self) -> QuerySet[Vehicle]:
        return Vehicle.objects.select_related("site")

    def init_instance(self, row: Any = None) -> Vehicle:
        return Vehicle(organization_id=self.organization.id, mode=self.organization.modes[-1])

    def find_record(self, row: dict[str, str]) -> Vehicle | None:
        if label := row[NAME.name]:
            self.claim_value("label", get_match_key(label), "Row {row_number} has the same name.")
        plate_matches = self.by_plate.find_all(row[PLATE.name])
        matches = self.by_label.find_all(label) or plate_matches
        if len(matches) > 1:
            matches = [vehicle for vehicle in matches if vehicle in plate_matches]
            if len(matches) != 1:
                raise ValidationError({"label": "Several vehicles have this name or plate. Rename them first."})
        return matches[0] if matches else None

    def before_save_instance(self, instance: Vehicle, row: dict[str, str], **kwargs: Any) -> None:
        if instance.device_id:
            owner = self.device_owners.setdefault(instance.device_id, instance)
            if owner != instance:
                raise ValidationError({"device_id": f"{owner.label} has this device ID. Remove it there first."})
        self.saved_ids.append(instance.id)

    def after_import(self, dataset: Any, result: Any, **kwargs: Any) -> None:
        existing_ids = {vehicle.id for vehicle in self.records}
        VehicleState.objects.bulk_create(
            VehicleState(vehicle_id=vehicle_id, organization_id=self.organization.id)
            for vehicle_id in self.saved_ids
            if vehicle_id not in existing_ids
        )
        publish_vehicles(self.organization.id, existing_ids.intersection(self.saved_ids))

    def _get_or_create_site(self, name: str) -> Site:
        if get_match_key(name) not in self.sites:
            site = Site(organization=self.organization, name=name)
            try:
                site.clean_fields()
            except ValidationError as error:
                raise ValueError(" ".join(error.messages)) from error
            site.save()
            self.sites[get_match_key(name)] = site
            self.report.warnings.append(Problem(self.row_number, SITE.name, f"“{name}” will be added as a new site."))
        return self.sites[get_match_key(name)]
