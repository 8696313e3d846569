from collections.abc import Iterator

from sqlalchemy import text

from ataba.models.database import db_session
from ataba.services.verification.checks import CHECKS


def find_mismatches() -> Iterator[str]:
    """Yield a description of each stored value that differs from the value that other rows imply."""
    for check in CHECKS:
        statement = text(f"""
            SELECT subject_id, CAST(actual AS text), CAST(expected AS text)
            FROM ({check.sql}) AS results (subject_id, actual, expected)
            WHERE actual IS DISTINCT FROM expected
            ORDER BY subject_id
        """)
        for subject_id, actual, expected in db_session.execute(statement):
            yield f"{check.subject_name} {subject_id}: {check.value_name} is {actual}, expected {expected}"
