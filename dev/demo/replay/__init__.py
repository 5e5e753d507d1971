"""Plays a recorded day of a real fleet through the server, shifted to the present."""
