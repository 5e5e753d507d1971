import os
import secrets
import subprocess
import sys
from pathlib import Path

MANAGE_PATH = Path(__file__).parent.parent / "manage.py"
DEPLOYMENT_CHECK = ["check", "--deploy", "--fail-level", "WARNING"]
REQUIRED_VARIABLES = {"SECRET_KEY": secrets.token_urlsafe(50), "PUBLIC_URL": "https://fleet.example.org"}


def run_command(arguments, variables):
    return subprocess.run(
        [sys.executable, MANAGE_PATH, *arguments],
        env={"PATH": os.environ["PATH"], **variables},
        capture_output=True,
        text=True,
    )


def test_deployment_check_is_clean():
    result = run_command(DEPLOYMENT_CHECK, REQUIRED_VARIABLES)

    assert result.returncode == 0, result.stderr


def test_server_does_not_start_without_a_secret_key():
    result = run_command(DEPLOYMENT_CHECK, {"PUBLIC_URL": REQUIRED_VARIABLES["PUBLIC_URL"]})

    assert "Set the SECRET_KEY environment variable" in result.stderr


def test_debug_records_are_never_logged():
    script = "import logging; logging.debug('debug record'); logging.info('info record')"

    result = run_command(["shell", "--command", script], {**REQUIRED_VARIABLES, "LOG_LEVEL": "DEBUG"})

    assert "info record" in result.stderr
    assert "debug record" not in result.stderr
