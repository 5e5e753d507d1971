import logging

import pytest

from waybell.core.log_formatting import RedactingFormatter


def format_message(message):
    return RedactingFormatter().format(logging.makeLogRecord({"msg": message}))


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("GET /ingest/osmand/SECRET?id=1 404", "GET /ingest/osmand/[redacted] 404"),
        ("GET /console/invitation/SECRET/ 200", "GET /console/invitation/[redacted] 200"),
        ("GET /console/reset/user/SECRET/ 302", "GET /console/reset/[redacted] 302"),
        ("GET /attendance?studentRef=SECRET 200", "GET /attendance?[redacted] 200"),
        ("GET /attendance/?studentRef=SECRET 404", "GET /attendance/?[redacted] 404"),
        ("duplicate key\nDETAIL:  Key (student_ref)=(SECRET) exists.", "duplicate key\nDETAIL: [redacted]"),
    ],
)
def test_secret_is_redacted(message, expected):
    assert format_message(message) == expected
