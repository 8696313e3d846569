from io import StringIO

from alembic import command

from dev.databases import build_alembic_config


def test_migrations_match_the_models(settings):
    config = build_alembic_config(settings.database_url)
    config.stdout = output = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in output.getvalue()
