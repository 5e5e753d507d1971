import os
import secrets
import subprocess
import sys
from pathlib import Path

MANAGE_PATH = Path(__file__).parent.parent / "manage.py"
REQUIRED_VARIABLES = {"SECRET_KEY": secrets.token_urlsafe(50), "PUBLIC_URL": "https://fleet.example.org"}


def run_deployment_check(variables):
    return subprocess.run(
        [sys.executable, MANAGE_PATH, "check", "--deploy", "--fail-level", "WARNING"],
        env={"PATH": os.environ["PATH"], **variables},
        capture_output=True,
        text=True,
    )


def test_deployment_check_is_clean():
    result = run_deployment_check(REQUIRED_VARIABLES)

    assert result.returncode == 0, result.stderr


def test_server_does_not_start_without_a_secret_key():
    result = run_deployment_check({"PUBLIC_URL": REQUIRED_VARIABLES["PUBLIC_URL"]})

    assert "Set the SECRET_KEY environment variable" in result.stderr
