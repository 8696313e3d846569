import psycopg
import pytest
from sqlalchemy import Integer, bindparam, func, select

from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.services.core.raw_rows import fetch_raw_rows

SELECT_QUOTIENT = select(func.div(6, bindparam("divisor", type_=Integer)))
SELECT_EMAILS = select(User.email)


def test_literals_and_parameters_are_bound(app):
    assert fetch_raw_rows(SELECT_QUOTIENT, {"divisor": 2}) == [(3,)]


def test_missing_parameter_is_an_error(app):
    with pytest.raises(psycopg.ProgrammingError, match="divisor"):
        fetch_raw_rows(SELECT_QUOTIENT, {})


def test_statement_joins_the_transaction_of_the_session(app):
    db_session.add(User(email="uncommitted@example.org"))
    db_session.flush()

    assert fetch_raw_rows(SELECT_EMAILS, {}) == [("uncommitted@example.org",)]
