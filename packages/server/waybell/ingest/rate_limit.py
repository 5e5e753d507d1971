from collections.abc import Hashable


class RateLimiter:
    """A fixed-window counter in process memory, so that ingest does not depend on Redis."""

    def __init__(self, *, max_count: int, window_seconds: int) -> None:
        self.max_count = max_count
        self.window_seconds = window_seconds
        self._window_index = 0
        self._counts: dict[Hashable, int] = {}

    def count_request(self, sender: Hashable, timestamp: float) -> float:
        """Return 0 if the request is within the limit, otherwise the seconds until the next window."""
        window_index = int(timestamp // self.window_seconds)
        if window_index != self._window_index:
            self._window_index = window_index
            self._counts = {}
        request_count = self._counts[sender] = self._counts.get(sender, 0) + 1
        return 0 if request_count <= self.max_count else self.window_seconds - timestamp % self.window_seconds
