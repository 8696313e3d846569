from ataba.models.database import db_session


def enable_autocommit() -> None:
    """Run the statements of a read-only request without a transaction. Call it before the first one.

    This saves the round trips of BEGIN and ROLLBACK. It also keeps the connection's prepared statements,
    which psycopg discards on every rollback.
    """
    db_session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
