"""A second, unrelated organization. Its records must never appear in the district."""

from dev.demo.credentials import CREDENTIALS
from dev.demo.scenario.definitions import DemoOrganization, DemoRoute, DemoSite, DemoStop, DemoVehicle, Duty

HUB_STOP = DemoStop("400 West & 900 South", "Granary Hub", "depot")
HUB = DemoSite(HUB_STOP.name, "405 W 900 S, Salt Lake City", HUB_STOP.point)

CLINIC_CIRCUIT = DemoRoute(
    "Clinic Circuit",
    "C",
    (
        HUB_STOP,
        "400 West & 200 South",
        DemoStop("Main Street & 200 South", "Downtown Pharmacy", "other"),
        DemoStop("1000 East & 200 South", "Eastside Laboratory", "other"),
        "1100 East & 200 South",
        DemoStop("1100 East & 700 South", "Parkview Clinic", "other"),
        "1100 East & 900 South",
        DemoStop("300 East & 900 South", "Ninth South Dental", "other"),
        HUB_STOP,
    ),
    mode="fleet",
)

COURIER = DemoOrganization(
    name="Bonneville Courier",
    logo_text="BC",
    contact_phone="+13855550100",
    ingest_key=CREDENTIALS["simulatorKeys"]["courier"],
    login_name="otherOrganization",
    routes=(CLINIC_CIRCUIT,),
    sites=(HUB,),
    vehicles=(
        DemoVehicle("Courier 1", "F41 2KD", HUB, "Aaron Wu", Duty((CLINIC_CIRCUIT,), 0, 45), "fleet"),
        DemoVehicle("Courier 2", "G07 8RM", HUB, "Bianca Reyes", Duty((CLINIC_CIRCUIT,), 15, 45), "fleet"),
        DemoVehicle("Courier 3", "H55 3TA", HUB, "Colin Frost", Duty((CLINIC_CIRCUIT,), 30, 45), "fleet"),
        DemoVehicle("Courier 4", "J19 6WP", HUB, mode="fleet", parking_point=HUB.point),
    ),
)
