import time
from datetime import date
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from dev.demo.clients import IngestClient, RequestRefusedError, ServerClient
from dev.demo.credentials import CREDENTIALS
from dev.demo.replay.playback import compute_offset_seconds, play_positions
from dev.demo.replay.provisioning import provision_replay
from dev.demo.replay.recording import RecordingError, read_positions
from waybell.accounts.models import User
from waybell.fleet.gtfs import GtfsError, read_feed
from waybell.ingest.services import create_ingest_key


class Command(BaseCommand):
    help = "Import a recorded data set into its own organization, and post its positions to SERVER_URL in real time."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("data_directory", type=Path, help="Contains gtfs/ and positions/DATE.csv.gz.")
        parser.add_argument("--date", type=date.fromisoformat, help="The day to replay. Default: the latest.")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            self._replay_recording(options["data_directory"].resolve(), options["date"])
        except (RecordingError, GtfsError, RequestRefusedError) as error:
            raise CommandError(str(error)) from error
        except KeyboardInterrupt:
            self.stdout.write("Stopped.")

    def _replay_recording(self, data_directory: Path, day: date | None) -> None:
        admin = User.objects.filter(email=CREDENTIALS["users"]["admin"]["email"]).first()
        if admin is None:
            raise CommandError("The database has no demo admin. Run `npm run dev` first.")
        positions = read_positions(data_directory, day)
        feed = read_feed(data_directory / "gtfs")
        offset_seconds = compute_offset_seconds(positions, time.time())
        organization = provision_replay(
            name=data_directory.name.title(), feed=feed, positions=positions, offset_seconds=offset_seconds, admin=admin
        )
        _, key = create_ingest_key(organization=organization, name="Replay")

        vehicle_count = len({position.vehicle_id for position in positions})
        duration_minutes = (positions[-1].timestamp - positions[0].timestamp) // 60
        self.stdout.write(
            f"Replaying {len(positions)} positions of {vehicle_count} vehicles over {duration_minutes} minutes.\n"
            f'Sign in as {admin.email} and switch to "{organization.name}". Press Ctrl+C to stop.'
        )
        play_positions(IngestClient(ServerClient(), key), positions, offset_seconds)
        self.stdout.write("The recording has ended.")
