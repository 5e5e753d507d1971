"""Detectors for what does not happen, which no incoming position can trigger."""

from waybell.alerts.checks.runner import run_periodic_checks

__all__ = ["run_periodic_checks"]
