"""Normalization of the text in spreadsheet cells."""

import re
import unicodedata

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f\u200b\ufeff]")


def clean_text(value: str) -> str:
    """Return value on one line, in NFC, without control characters or repeated spaces."""
    return " ".join(CONTROL_CHARACTER_PATTERN.sub(" ", unicodedata.normalize("NFC", value)).split())


def get_match_key(value: str) -> str:
    """Return a key that is equal for values that differ only in case, spacing or character width."""
    return " ".join(unicodedata.normalize("NFKC", value).casefold().split())


def get_keyword(value: str) -> str:
    """Return the letters and digits of a header or keyword, without a bracketed note such as "(optional)"."""
    return re.sub(r"\(.*?\)|\[.*?\]|[\W_]", "", get_match_key(value))
