from uuid import uuid4

import pytest

MENU = "Name,Price\nTea,12\nJuice,5/8\n"


@pytest.fixture
def run_command(app, store, tmp_path):
    def invoke_command(content, *options, store_id=store.id):
        path = tmp_path / "menu.csv"
        path.write_text(content)
        return app.test_cli_runner().invoke(args=["import-catalog", str(store_id), str(path), *options])

    return invoke_command


def test_command_imports_the_valid_rows(run_command, list_menu):
    run_command(MENU)

    assert list_menu() == [("Tea", "12.00")]


def test_command_reports_refused_rows_and_counts(run_command):
    assert run_command(MENU).output.splitlines()[-2:] == [
        "row 3: refused: several_prices in column B 'Price': '5/8'",
        "1 new, 0 changed, 0 unchanged, 1 refused",
    ]


def test_dry_run_writes_nothing(run_command, list_menu):
    result = run_command(MENU, "--dry-run")

    assert "row 2: new: 'Tea' at 12.00" in result.output
    assert list_menu() == []


def test_command_fails_without_a_price_column(run_command):
    result = run_command("Name,Notes\nTea,hot\n")

    assert (result.exit_code, "columns_missing" in result.output) == (1, True)


def test_command_fails_for_an_unknown_store(run_command):
    result = run_command(MENU, store_id=uuid4())

    assert (result.exit_code, "not_found" in result.output) == (1, True)
