"""Keeps secrets and student references out of the logs."""

import logging
import re

# Tracker keys, invitation tokens and password reset tokens are path segments.
SECRET_PATH_PATTERN = re.compile(r"(/ingest/osmand/|/console/invitation/|/console/reset/)[^\s\"']+")
QUERY_STRING_PATTERN = re.compile(r"(?<=[\w/])\?[^\s\"']+")
# PostgreSQL repeats the offending row's values on these lines of an error.
DATABASE_DETAIL_PATTERN = re.compile(r"^(DETAIL|CONTEXT|LINE \d+): .*$", re.MULTILINE)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        text = SECRET_PATH_PATTERN.sub(r"\1[redacted]", super().format(record))
        text = QUERY_STRING_PATTERN.sub("?[redacted]", text)
        return DATABASE_DETAIL_PATTERN.sub(r"\1: [redacted]", text)
