import os
import subprocess
from uuid import uuid4

import psycopg
import pytest

from dev.databases import SERVER_DIRECTORY, build_database_url, create_database, drop_database
from tests.factories.orders import OrderLineFactory


def run_script(script_name, argument, database_url, photo_directory):
    environment = {**os.environ, "DATABASE_URL": database_url, "PHOTO_DIRECTORY": str(photo_directory)}
    script_path = SERVER_DIRECTORY.parent / "deploy" / script_name
    return subprocess.run([script_path, argument], env=environment, capture_output=True, text=True)


@pytest.fixture
def backup_directory(settings, adapters, tmp_path_factory):
    OrderLineFactory(name_ar="شاورما دجاج")
    adapters.photo_storage.save_file("ab-list.webp", b"photo")
    output_directory = tmp_path_factory.mktemp("backups")
    return run_script(
        "backup.sh", output_directory, settings.database_url, adapters.photo_storage.directory
    ).stdout.strip()


@pytest.fixture
def empty_database_url():
    database_url = build_database_url(f"ataba_restore_{uuid4().hex}")
    create_database(database_url)
    yield database_url
    drop_database(database_url)


def test_restore_recovers_the_database_and_the_photos(backup_directory, empty_database_url, tmp_path_factory):
    photo_directory = tmp_path_factory.mktemp("restored_photos")

    run_script("restore.sh", backup_directory, empty_database_url, photo_directory).check_returncode()

    with psycopg.connect(empty_database_url) as connection:
        assert connection.execute("SELECT name_ar FROM order_lines").fetchall() == [("شاورما دجاج",)]
    assert (photo_directory / "ab" / "ab-list.webp").read_bytes() == b"photo"


def test_restore_refuses_a_database_in_use(backup_directory, settings, tmp_path):
    result = run_script("restore.sh", backup_directory, settings.database_url, tmp_path)

    assert "already exists" in result.stderr
    assert result.returncode != 0
