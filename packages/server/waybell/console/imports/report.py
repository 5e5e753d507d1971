"""What an import does, or would do, in the terms that its preview shows."""

from collections import Counter
from dataclasses import dataclass, field
from enum import StrEnum


class Action(StrEnum):
    CREATE = "New"
    UPDATE = "Updated"
    KEEP = "Unchanged"


@dataclass(frozen=True, order=True)
class Problem:
    row_number: int
    column_name: str
    message: str


@dataclass(frozen=True)
class Change:
    row_number: int
    action: Action
    name: str
    details: str


@dataclass
class ImportReport:
    errors: list[Problem] = field(default_factory=list)
    """Any error prevents the whole import."""
    warnings: list[Problem] = field(default_factory=list)
    changes: list[Change] = field(default_factory=list)
    locations: list[tuple[str, float, float]] = field(default_factory=list)
    """The name, latitude and longitude of each row that has coordinates."""
    ignored_headers: list[str] = field(default_factory=list)

    def add_removal_warning(self, row_number: int, column_name: str, stored_value: str) -> None:
        message = f"This is empty, so “{stored_value}” will be removed. To keep it, fill it in or delete the column."
        self.warnings.append(Problem(row_number, column_name, message))

    def count_actions(self) -> dict[Action, int]:
        counts = Counter(change.action for change in self.changes)
        return {action: counts[action] for action in Action}
