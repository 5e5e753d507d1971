"""Limits that several fleet models, and the importers that fill them, share."""

from django.core.validators import MaxValueValidator, MinValueValidator

MAX_NAME_LENGTH = 120
MAX_SHORT_NAME_LENGTH = 12
LATITUDE_VALIDATORS = (MinValueValidator(-90), MaxValueValidator(90))
LONGITUDE_VALIDATORS = (MinValueValidator(-180), MaxValueValidator(180))
