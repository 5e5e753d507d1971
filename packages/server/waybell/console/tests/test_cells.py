import pytest
from hypothesis import given, strategies

from waybell.console.imports import cells


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *[
            (text, "07:05")
            for text in ("7:05", "07:05:00", "7:05 AM", "7:05am", "7:05 a.m.", "7.05", "7h05", "７:０５")
        ],
        ("3:10 PM", "15:10"),
        ("3:10\u202fPM", "15:10"),
        ("3 pm", "15:00"),
        ("12:05 AM", "00:05"),
        ("12:05 PM", "12:05"),
        ("25:10", "25:10"),
    ],
)
def test_time_is_read(text, expected):
    assert cells.format_time(cells.parse_time(text)) == expected


@pytest.mark.parametrize("text", ["7", "705", "0.25", "7.5", "7:65", "15:10 PM", "48:00", "morning"])
def test_ambiguous_or_impossible_time_is_refused(text):
    with pytest.raises(ValueError, match="is not a time"):
        cells.parse_time(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *[(text, [1, 2, 3, 4, 5]) for text in ("Mon-Fri", "M-F", "mon – fri.", "Monday to Friday", "School days")],
        *[(text, [1, 3, 5]) for text in ("Mon, Wed, Fri", "Mo/We/Fr", "Mondays, Wednesdays and Fridays")],
        ("Tues & Thurs", [2, 4]),
        ("Fri-Mon", [0, 1, 5, 6]),
        ("Mon-Wed-Fri", [1, 3, 5]),
        ("Every day", [0, 1, 2, 3, 4, 5, 6]),
    ],
)
def test_days_are_read(text, expected):
    assert cells.parse_days(text) == expected


@pytest.mark.parametrize("text", ["1-5", "12345", "T", "Mon-", "-"])
def test_ambiguous_days_are_refused(text):
    with pytest.raises(ValueError, match="is not a list of days"):
        cells.parse_days(text)


@given(strategies.sets(strategies.integers(0, 6), min_size=1).map(sorted))
def test_formatted_days_read_back(days):
    assert cells.parse_days(cells.format_days(days)) == days


@pytest.mark.parametrize("text", ["-111.89", "-111,89", "−111.89", "111.89° W", "-1.1189E+02"])
def test_longitude_is_read(text):
    assert cells.parse_longitude(text) == -111.89


@pytest.mark.parametrize("text", ["NaN", "inf", "n/a", "1,234.5", "(111.89)", "40°45'N"])
def test_longitude_that_is_not_a_decimal_number_is_refused(text):
    with pytest.raises(ValueError, match="is not a number"):
        cells.parse_longitude(text)


@pytest.mark.parametrize(
    "text", ["2027-08-23", "2027/8/23", "8/23/2027", "23.08.2027", "23 Aug 2027", "August 23, 2027"]
)
def test_date_with_one_meaning_is_read(text):
    assert cells.parse_date(text).isoformat() == "2027-08-23"


@pytest.mark.parametrize("text", ["01/02/2027", "8/23/27", "46631", "Aug 23"])
def test_ambiguous_date_is_refused(text):
    with pytest.raises(ValueError, match="year first"):
        cells.parse_date(text)
