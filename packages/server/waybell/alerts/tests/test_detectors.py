from hypothesis import given
from hypothesis import strategies as st

from waybell.alerts.detectors import Rule, Sample, detect_episodes

RULE = Rule(threshold=100, confirm_seconds=30, clear_threshold=90, clear_seconds=60)


def build_samples(values, interval_seconds=10):
    return [Sample(index * interval_seconds, value, 40.0, -111.0) for index, value in enumerate(values)]


def detect(values, interval_seconds=10):
    return detect_episodes(None, build_samples(values, interval_seconds), RULE)


def test_one_high_sample_is_dropped():
    assert detect([50, 180, 50]) == (None, [])


def test_value_at_threshold_starts_no_episode():
    assert detect([100] * 10) == (None, [])


def test_episode_is_pending_before_confirm_seconds():
    assert not detect([120] * 3).current.is_confirmed


def test_episode_is_confirmed_after_confirm_seconds():
    assert detect([120] * 4).current.is_confirmed


def test_samples_around_a_long_gap_confirm_nothing():
    assert not detect([120, 120], interval_seconds=600).current.is_confirmed


def test_samples_two_minutes_apart_confirm_episode():
    assert detect([120, 120], interval_seconds=120).current.is_confirmed


def test_episode_keeps_its_peak():
    assert detect([110, 120, 110, 110, 135, 105]).current.peak_value == 135


def test_short_dip_continues_episode():
    detection = detect([120] * 4 + [50] * 3 + [120] * 4)

    assert (detection.current.start_timestamp, detection.ended) == (0, [])


def test_value_between_thresholds_continues_episode():
    assert detect([120] * 4 + [95] * 20).ended == []


def test_episode_ends_at_first_clear_sample():
    [episode] = detect([120] * 4 + [50] * 7).ended

    assert episode.clear_timestamp == 40


@given(st.lists(st.sampled_from([50, 95, 120, 140]), max_size=60), st.integers(0, 60))
def test_result_is_independent_of_batch_boundaries(values, split_index):
    samples = build_samples(values)

    first = detect_episodes(None, samples[:split_index], RULE)
    second = detect_episodes(first.current, samples[split_index:], RULE)

    assert (second.current, first.ended + second.ended) == detect_episodes(None, samples, RULE)
