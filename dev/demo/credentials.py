"""The demo's logins and ingest keys."""

import json
from pathlib import Path

CREDENTIALS = json.loads(Path(__file__).with_name("credentials.json").read_bytes())
