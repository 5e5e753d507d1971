"""Runs the whole server on private PostgreSQL and Redis instances, for the fault tests and the benchmark."""
