"""Groups a feed's runs by route and stop sequence, and names each group."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from waybell.fleet.gtfs.feed import Feed, FeedRoute, FeedRun
from waybell.fleet.lines import Point

# The GTFS route_id and the stop ids.
PatternKey = tuple[str, tuple[str, ...]]


@dataclass
class Pattern:
    """One stop sequence of a GTFS route. It becomes one Route."""

    route: FeedRoute
    stop_ids: tuple[str, ...]
    runs: list[FeedRun]
    polyline: list[Point]
    name: str

    @property
    def key(self) -> PatternKey:
        return self.route.id, self.stop_ids


def build_patterns(feed: Feed) -> list[Pattern]:
    runs_by_route: dict[FeedRoute, dict[tuple[str, ...], list[FeedRun]]] = defaultdict(lambda: defaultdict(list))
    for run in feed.runs:
        runs_by_route[run.route][run.stop_ids].append(run)

    patterns = []
    for route, runs_by_stops in runs_by_route.items():
        route_patterns = [
            Pattern(
                route=route,
                stop_ids=stop_ids,
                runs=runs,
                polyline=feed.shapes.get(_find_most_common(r.shape_id for r in runs if r.shape_id in feed.shapes), []),
                name=route.long_name or route.short_name or route.id,
            )
            for stop_ids, runs in sorted(runs_by_stops.items(), key=lambda item: (-len(item[1]), item[0]))
        ]
        if len(route_patterns) > 1:
            _distinguish_names(route_patterns, feed)
        patterns += route_patterns
    return patterns


def _distinguish_names(patterns: list[Pattern], feed: Feed) -> None:
    """Add the destination to each name, and a number where that repeats. patterns has the busiest first."""
    name_counts: Counter[str] = Counter()
    for pattern in patterns:
        headsign = _find_most_common(run.headsign for run in pattern.runs if run.headsign)
        name = f"{pattern.name} – {headsign or feed.stops[pattern.stop_ids[-1]].name}"
        name_counts[name] += 1
        pattern.name = name if name_counts[name] == 1 else f"{name} ({name_counts[name]})"


def _find_most_common(values: Iterable[str]) -> str:
    counts = Counter(values)
    return max(counts, key=counts.__getitem__, default="")
