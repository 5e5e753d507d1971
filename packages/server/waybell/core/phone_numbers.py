import re

from django.core.exceptions import ValidationError

MAX_PHONE_LENGTH = 21
SEPARATOR_PATTERN = re.compile(r"[\s().\-–]")
PHONE_PATTERN = re.compile(r"\+?[0-9]{6,20}")


def normalize_phone_number(text: str) -> str:
    """Return text without spaces, dots, dashes and brackets. Raise ValidationError unless it is blank or valid."""
    phone_number = SEPARATOR_PATTERN.sub("", text)
    if text.strip() and not PHONE_PATTERN.fullmatch(phone_number):
        raise ValidationError("Enter 6 to 20 digits, with an optional + at the start.")
    return phone_number
