"""The demo's organizations, and their vehicles' positions as pure functions of time."""

from dev.demo.scenario.courier import COURIER
from dev.demo.scenario.district import DISTRICT

ORGANIZATIONS = (DISTRICT, COURIER)
