import logging

import pytest


@pytest.fixture(autouse=True)
def fail_on_logged_error(caplog):
    """The pipeline and the periodic tasks log exceptions instead of raising them."""
    yield
    errors = [record for record in caplog.get_records("call") if record.levelno >= logging.ERROR]
    assert not errors, logging.Formatter().format(errors[0])
