"""The main demo organization: a school district with 24 buses and 12 service vehicles."""

from dev.demo.credentials import CREDENTIALS
from dev.demo.scenario import district_routes as routes
from dev.demo.scenario.definitions import DemoOrganization, DemoRoute, DemoSite, DemoVehicle, Disruption, Duty
from dev.demo.scenario.streets import Point, locate_intersection

WEST_DEPOT = DemoSite("Transportation Center", "410 W 1700 S, Salt Lake City", routes.TRANSPORTATION_CENTER.point)
EAST_YARD = DemoSite("East Bus Yard", "1265 S 900 E, Salt Lake City", locate_intersection("900 East & 1300 South"))
NORTH_LOT = DemoSite("North Lot", "520 W 200 S, Salt Lake City", locate_intersection("500 West & 200 South"))
KITCHEN = DemoSite("Central Kitchen", "2080 S State St, Salt Lake City", routes.CENTRAL_KITCHEN.point)
OFFICE = DemoSite("District Office", "495 E 200 S, Salt Lake City", routes.DISTRICT_OFFICE.point)
TRAINING_YARD = DemoSite(
    "Driver Training Yard", "880 W 1300 S, Salt Lake City", locate_intersection("900 West & 1300 South")
)

SPARE_TRACKER = CREDENTIALS["spareTracker"]


def build_duty(route: DemoRoute, first_departure_minutes: int, interval_minutes: int = 36) -> Duty:
    return Duty((route,), first_departure_minutes, interval_minutes)


def build_errand_duty(first_errand_index: int, first_departure_minutes: int) -> Duty:
    errands = routes.ERRANDS[first_errand_index:] + routes.ERRANDS[:first_errand_index]
    return Duty(errands, first_departure_minutes, interval_minutes=24, is_scheduled=False)


def repeat_disruption(disruption: Disruption, *, first_hour: int, interval_hours: int) -> dict[int, Disruption]:
    return dict.fromkeys(range(first_hour, 24, interval_hours), disruption)


def get_parking_point(site: DemoSite, bay_index: int) -> Point:
    return Point(site.point.lat + 0.0005, site.point.lng - 0.0002 * bay_index)


SCHOOL_BUSES = (
    DemoVehicle("Bus 6", "EX 48206", EAST_YARD, "Rosa Delgado", build_duty(routes.LIBERTY_PARK, 2)),
    DemoVehicle("Bus 14", "EX 48214", EAST_YARD, "Walter Jensen", build_duty(routes.LIBERTY_PARK, 14)),
    DemoVehicle(
        "Bus 18",
        "EX 49318",
        EAST_YARD,
        "Sione Tuiasosopo",
        build_duty(routes.LIBERTY_PARK, 24),
        is_always_late=True,
    ),
    DemoVehicle(
        "Bus 3",
        "EX 46703",
        EAST_YARD,
        "Karen Olsen",
        build_duty(routes.SUGAR_HOUSE, 7),
        disruptions_by_hour=repeat_disruption(Disruption.DETOUR, first_hour=1, interval_hours=4),
    ),
    DemoVehicle("Bus 9", "EX 48209", EAST_YARD, "Miguel Herrera", build_duty(routes.SUGAR_HOUSE, 19)),
    DemoVehicle(
        "Bus 22",
        "EX 49322",
        EAST_YARD,
        "Dale Christensen",
        build_duty(routes.SUGAR_HOUSE, 31),
        disruptions_by_hour=repeat_disruption(Disruption.OVERSPEED, first_hour=0, interval_hours=4),
    ),
    DemoVehicle("Bus 2", "EX 46702", NORTH_LOT, "Linh Nguyen", build_duty(routes.CENTRAL_CITY, 0)),
    DemoVehicle(
        "Bus 11",
        "EX 48211",
        NORTH_LOT,
        "Jerome Carter",
        build_duty(routes.CENTRAL_CITY, 12),
        disruptions_by_hour=repeat_disruption(Disruption.MISSING_EXIT_SCAN, first_hour=3, interval_hours=12),
    ),
    DemoVehicle("Bus 27", "EX 50427", NORTH_LOT, "Heidi Sorensen", build_duty(routes.CENTRAL_CITY, 24)),
    DemoVehicle("Bus 5", "EX 46705", EAST_YARD, "Amina Yusuf", build_duty(routes.EAST_BENCH, 10)),
    DemoVehicle(
        "Bus 16",
        "EX 49316",
        EAST_YARD,
        "Paul Larsen",
        build_duty(routes.EAST_BENCH, 28),
        disruptions_by_hour=repeat_disruption(Disruption.SIGNAL_LOSS, first_hour=3, interval_hours=4),
    ),
    DemoVehicle("Bus 8", "EX 48208", NORTH_LOT, "Teresa Begay", build_duty(routes.POPLAR_GROVE, 4, 30)),
    DemoVehicle(
        "Bus 25",
        "EX 50425",
        NORTH_LOT,
        "Victor Ramos",
        build_duty(routes.POPLAR_GROVE, 19, 30),
        disruptions_by_hour={17: Disruption.SOS},
    ),
    DemoVehicle(
        "Bus 12",
        "EX 48212",
        WEST_DEPOT,
        "Gloria Martinez",
        build_duty(routes.GLENDALE, 6),
        is_always_late=True,
        disruptions_by_hour=repeat_disruption(Disruption.LONG_DELAY, first_hour=2, interval_hours=4),
    ),
    DemoVehicle(
        "Bus 19",
        "EX 49319",
        WEST_DEPOT,
        "Curtis Young",
        build_duty(routes.GLENDALE, 22),
        disruptions_by_hour=repeat_disruption(Disruption.OVERSPEED, first_hour=2, interval_hours=4),
    ),
    DemoVehicle("Bus 30", "EX 50430", WEST_DEPOT, "Mele Fonua", build_duty(routes.GLENDALE, 34)),
    DemoVehicle("Bus 1", "EX 46701", WEST_DEPOT, "Frank Petersen", build_duty(routes.DOWNTOWN_LOOP, 9)),
    DemoVehicle("Bus 15", "EX 49315", WEST_DEPOT, "Joy Okafor", build_duty(routes.DOWNTOWN_LOOP, 21)),
    DemoVehicle("Bus 28", "EX 50428", NORTH_LOT, "Neil Hansen", build_duty(routes.DOWNTOWN_LOOP, 33)),
    DemoVehicle(
        "Bus 21",
        "EX 49321",
        EAST_YARD,
        "Beth Nielsen",
        Duty((routes.CENTRAL_CITY, routes.EAST_BENCH, routes.SUGAR_HOUSE), 17, interval_minutes=40),
    ),
    DemoVehicle(
        "Bus 31",
        "EX 50431",
        WEST_DEPOT,
        "Ray Gallegos",
        parking_point=Point(40.7735, -111.9125),
        is_offline=True,
    ),
    DemoVehicle("Bus 34", "EX 51934", WEST_DEPOT, parking_point=get_parking_point(WEST_DEPOT, 0)),
    DemoVehicle("Bus 35", "EX 51935", WEST_DEPOT, parking_point=get_parking_point(WEST_DEPOT, 1)),
    DemoVehicle("Bus 40", SPARE_TRACKER["plate"], WEST_DEPOT),
)

SERVICE_VEHICLES = (
    DemoVehicle("Van 1", "EX 30711", KITCHEN, "Carla Mendez", build_duty(routes.MEAL_DELIVERY, 5, 60), "fleet"),
    DemoVehicle("Van 2", "EX 30712", KITCHEN, "Hugh Barlow", build_duty(routes.MEAL_DELIVERY, 25, 60), "fleet"),
    DemoVehicle("Van 3", "EX 31843", KITCHEN, "Sana Qureshi", build_duty(routes.MEAL_DELIVERY, 45, 60), "fleet"),
    DemoVehicle("Truck 1", "EX 27501", WEST_DEPOT, "Owen Pratt", build_duty(routes.WAREHOUSE_RUN, 0, 60), "fleet"),
    DemoVehicle("Truck 2", "EX 27502", WEST_DEPOT, "Luis Arroyo", build_duty(routes.WAREHOUSE_RUN, 20, 60), "fleet"),
    DemoVehicle("Truck 3", "EX 28963", WEST_DEPOT, "Janet Kimball", build_duty(routes.WAREHOUSE_RUN, 40, 60), "fleet"),
    DemoVehicle("Service 1", "EX 33021", WEST_DEPOT, "Cody Bingham", build_errand_duty(0, 3), "fleet"),
    DemoVehicle("Service 2", "EX 33022", WEST_DEPOT, "Nadia Petrova", build_errand_duty(2, 11), "fleet"),
    DemoVehicle("Service 3", "EX 34153", WEST_DEPOT, "Eli Thatcher", build_errand_duty(3, 19), "fleet"),
    DemoVehicle("Plow 1", "EX 21401", WEST_DEPOT, mode="fleet", parking_point=get_parking_point(WEST_DEPOT, 3)),
    DemoVehicle("Car 1", "EX 36701", OFFICE, mode="fleet", parking_point=get_parking_point(OFFICE, 1)),
    DemoVehicle(
        "Car 2",
        "EX 36702",
        OFFICE,
        "Irene Maxwell",
        mode="fleet",
        parking_point=locate_intersection("1300 East & 200 South"),
        is_offline=True,
    ),
)

DISTRICT = DemoOrganization(
    name="Wasatch Valley Schools",
    logo_text="WVS",
    contact_phone="+18015550100",
    ingest_key=CREDENTIALS["simulatorKeys"]["district"],
    login_name="member",
    routes=(
        routes.LIBERTY_PARK,
        routes.SUGAR_HOUSE,
        routes.GLENDALE,
        routes.CENTRAL_CITY,
        routes.DOWNTOWN_LOOP,
        routes.EAST_BENCH,
        routes.POPLAR_GROVE,
        routes.MEAL_DELIVERY,
        routes.WAREHOUSE_RUN,
    ),
    sites=(WEST_DEPOT, EAST_YARD, NORTH_LOT, KITCHEN, OFFICE, TRAINING_YARD),
    vehicles=SCHOOL_BUSES + SERVICE_VEHICLES,
)
