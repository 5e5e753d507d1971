from collections import defaultdict
from collections.abc import Callable, Iterable
from typing import Generic, TypeVar

from waybell.console.imports.text import get_match_key

RecordT = TypeVar("RecordT")


class RecordIndex(Generic[RecordT]):
    """Finds records by one text attribute, ignoring case and spacing."""

    def __init__(self, records: Iterable[RecordT], get_text: Callable[[RecordT], str]) -> None:
        self._records_by_key: dict[str, list[RecordT]] = defaultdict(list)
        for record in records:
            if key := get_match_key(get_text(record)):
                self._records_by_key[key].append(record)
        self._padded_numbers = {key.lstrip("0"): key for key in self._records_by_key if key.isdigit() and key[0] == "0"}

    def find_all(self, text: str) -> list[RecordT]:
        return self._records_by_key.get(get_match_key(text), [])

    def check_leading_zeros(self, text: str) -> str:
        """Return text. Raise ValueError if it is a known value whose leading zeros a spreadsheet has dropped."""
        if text in self._padded_numbers and not self.find_all(text):
            raise ValueError(
                f"“{text}” looks like “{self._padded_numbers[text]}” without its leading zeros. "
                "Format the column as text and type them again."
            )
        return text
