"""The school district's routes. Each one ends near its first stop, so its vehicles are rarely between trips."""

from dev.demo.scenario.definitions import DemoRoute, DemoStop

JUNIPER_ELEMENTARY = DemoStop("400 East & 1700 South", "Juniper Elementary", "school")
FOOTHILL_MIDDLE = DemoStop("1300 East & 1700 South", "Foothill Middle School", "school")
CITY_CREEK_ELEMENTARY = DemoStop("200 East & 400 South", "City Creek Elementary", "school")
RED_BUTTE_ACADEMY = DemoStop("1100 East & 300 South", "Red Butte Academy", "school")
RIVERBEND_ELEMENTARY = DemoStop("600 West & 800 South", "Riverbend Elementary", "school")
SEGO_LILY_MIDDLE = DemoStop("500 West & 1300 South", "Sego Lily Middle School", "school")
MERIDIAN_HIGH = DemoStop("West Temple & 900 South", "Meridian High School", "school")
TRANSPORTATION_CENTER = DemoStop("400 West & 1700 South", "Transportation Center", "depot")
CENTRAL_KITCHEN = DemoStop("State Street & 2100 South", "Central Kitchen", "depot")
DISTRICT_OFFICE = DemoStop("500 East & 200 South", "District Office", "other")
NINTH_AND_NINTH = DemoStop("900 East & 900 South", "9th & 9th")
BALLPARK = DemoStop("West Temple & 1300 South", "Ballpark")
TROLLEY_SQUARE = DemoStop("700 East & 600 South", "Trolley Square")
GILMER_PARK = DemoStop("1200 East & 900 South", "Gilmer Park")
WASHINGTON_SQUARE = DemoStop("State Street & 500 South", "Washington Square")

LIBERTY_PARK = DemoRoute(
    "Liberty Park",
    "4",
    (
        DemoStop("500 East & Emerson Ave", "Emerson Ave"),
        DemoStop("500 East & Harvard Ave", "Tracy Aviary"),
        "500 East & 900 South",
        DemoStop("600 East & 900 South", "Liberty Park North"),
        NINTH_AND_NINTH,
        DemoStop("900 East & Browning Ave", "Browning Ave"),
        DemoStop("900 East & Ramona Ave", "Ramona Ave"),
        "900 East & 2100 South",
        DemoStop("500 East & 2100 South", "Wells Corner"),
        "300 East & 2100 South",
        "300 East & 1700 South",
        JUNIPER_ELEMENTARY,
    ),
)
SUGAR_HOUSE = DemoRoute(
    "Sugar House",
    "7",
    (
        DemoStop("1100 East & Garfield Ave", "Garfield Ave"),
        DemoStop("1100 East & Harvard Ave", "Harvard Ave"),
        "1100 East & 900 South",
        GILMER_PARK,
        "1500 East & 900 South",
        DemoStop("1500 East & Yale Ave", "Yalecrest"),
        DemoStop("1500 East & Kensington Ave", "15th & 15th"),
        DemoStop("1500 East & 2100 South", "Sugar House Park"),
        "1300 East & 2100 South",
        FOOTHILL_MIDDLE,
    ),
    detour=("1100 East & 1700 South", "900 East & 1700 South", "900 East & 1300 South", "1100 East & 1300 South"),
)
CENTRAL_CITY = DemoRoute(
    "Central City",
    "2",
    (
        DemoStop("300 East & 600 South", "Recreation Center"),
        DemoStop("300 East & 200 South", "Edison Apartments"),
        DemoStop("300 East & South Temple", "Cathedral"),
        "700 East & South Temple",
        DemoStop("700 East & 100 South", "Bryant Corner"),
        TROLLEY_SQUARE,
        "700 East & 800 South",
        DemoStop("500 East & 800 South", "Chase Court"),
        "State Street & 800 South",
        WASHINGTON_SQUARE,
        "State Street & 400 South",
        CITY_CREEK_ELEMENTARY,
    ),
)
EAST_BENCH = DemoRoute(
    "East Bench",
    "9",
    (
        NINTH_AND_NINTH,
        DemoStop("900 East & 600 South", "Gilgal Garden"),
        DemoStop("900 East & 200 South", "Lincoln Court"),
        "900 East & South Temple",
        DemoStop("1200 East & South Temple", "Reservoir Park"),
        "1300 East & South Temple",
        DemoStop("1300 East & 400 South", "Stadium Corner"),
        DemoStop("1300 East & 700 South", "Douglas Street"),
        "1300 East & 900 South",
        GILMER_PARK,
        "1100 East & 900 South",
        RED_BUTTE_ACADEMY,
    ),
)
POPLAR_GROVE = DemoRoute(
    "Poplar Grove",
    "11",
    (
        DemoStop("900 West & 900 South", "Chapman Library"),
        DemoStop("900 West & 500 South", "Franklin Corner"),
        DemoStop("900 West & 200 South", "Euclid Ave"),
        DemoStop("400 West & 200 South", "The Gateway"),
        "300 West & 200 South",
        DemoStop("300 West & 400 South", "Pioneer Park"),
        DemoStop("300 West & 700 South", "Granary District"),
        "300 West & 800 South",
        RIVERBEND_ELEMENTARY,
    ),
    scans_boarding_only=True,
)
GLENDALE = DemoRoute(
    "Glendale",
    "12",
    (
        DemoStop("900 West & Browning Ave", "Sorenson Center"),
        DemoStop("900 West & Wilson Ave", "River Park"),
        DemoStop("900 West & 2100 South", "Glendale Corner"),
        DemoStop("300 West & 2100 South", "Central Pointe"),
        "West Temple & 2100 South",
        DemoStop("West Temple & Garfield Ave", "Jefferson Street"),
        DemoStop("West Temple & Kensington Ave", "Van Buren Ave"),
        BALLPARK,
        SEGO_LILY_MIDDLE,
    ),
)
DOWNTOWN_LOOP = DemoRoute(
    "Downtown Loop",
    "15",
    (
        MERIDIAN_HIGH,
        "200 West & 900 South",
        DemoStop("200 West & 700 South", "Central Ninth"),
        DemoStop("200 West & 300 South", "Broadway"),
        "200 West & South Temple",
        DemoStop("West Temple & South Temple", "Temple Square"),
        "State Street & South Temple",
        DemoStop("State Street & 200 South", "Gallivan Plaza"),
        WASHINGTON_SQUARE,
        DemoStop("State Street & Herbert Ave", "Herbert Ave"),
        "State Street & 1300 South",
        BALLPARK,
        MERIDIAN_HIGH,
    ),
)

MEAL_DELIVERY = DemoRoute(
    "Meal Delivery",
    "M1",
    (
        CENTRAL_KITCHEN,
        "State Street & 1700 South",
        JUNIPER_ELEMENTARY,
        FOOTHILL_MIDDLE,
        "1300 East & 900 South",
        "1100 East & 900 South",
        RED_BUTTE_ACADEMY,
        "1100 East & 200 South",
        "200 East & 200 South",
        CITY_CREEK_ELEMENTARY,
        "State Street & 400 South",
        "State Street & 1700 South",
        CENTRAL_KITCHEN,
    ),
    mode="fleet",
)
WAREHOUSE_RUN = DemoRoute(
    "Mail and Supplies",
    "M2",
    (
        TRANSPORTATION_CENTER,
        "900 West & 1700 South",
        "900 West & 800 South",
        RIVERBEND_ELEMENTARY,
        "300 West & 800 South",
        "300 West & 200 South",
        DISTRICT_OFFICE,
        "500 East & 900 South",
        MERIDIAN_HIGH,
        "West Temple & 1300 South",
        SEGO_LILY_MIDDLE,
    ),
    mode="fleet",
)

# Maintenance vehicles drive these in turn. They are not stored as routes.
ERRANDS = (
    DemoRoute("Errand", "", (TRANSPORTATION_CENTER, "700 East & 1700 South", TROLLEY_SQUARE)),
    DemoRoute("Errand", "", (TROLLEY_SQUARE, "700 East & 1300 South", "1300 East & 1300 South", FOOTHILL_MIDDLE)),
    DemoRoute("Errand", "", (FOOTHILL_MIDDLE, "1300 East & 900 South", MERIDIAN_HIGH)),
    DemoRoute(
        "Errand",
        "",
        (MERIDIAN_HIGH, "900 West & 900 South", "900 West & 1700 South", TRANSPORTATION_CENTER),
    ),
)
