from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current instant in UTC. SQL statements take it as a parameter instead of calling now()."""
    return datetime.now(UTC)
