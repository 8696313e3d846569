from datetime import timedelta

import pytest

from ataba.domain.clock import get_current_time
from ataba.services.catalog_import import storage
from tests.concurrency import run_concurrently
from tests.factories.core import ItemFactory, build_addon_group
from tests.uploads import post_file

MENU = "Name,Price\nTea,12\nCoffee,30\nJuice,5/8\n"
IMPORTED_MENU = [("Tea", "12.00"), ("Coffee", "30.00")]
UNRECOGNIZED_MENU = "Article,Prix\nTea,12\n"


def test_preview_counts_each_outcome(store, store_client, preview_import):
    ItemFactory(store=store, name_en="Tea")

    counts = store_client.get(preview_import(MENU)).json["counts"]

    assert counts == {"new": 1, "changed": 1, "unchanged": 0, "refused": 1}


def test_preview_writes_nothing(preview_import, list_menu):
    preview_import(MENU)

    assert list_menu() == []


def test_refused_row_has_its_row_column_and_cause(store_client, preview_import):
    (row,) = store_client.get(f"{preview_import(MENU)}/rows?outcome=refused").json["items"]

    assert row["rowNumber"] == 4
    assert row["refusal"] == {"cause": "several_prices", "columnIndex": 1, "value": "5/8", "number": None}


def test_changed_row_has_both_prices(store, store_client, preview_import):
    ItemFactory(store=store, name_en="Tea", price=10)

    (row,) = store_client.get(f"{preview_import(MENU)}/rows?outcome=changed").json["items"]

    assert (row["previousPrice"], row["price"], row["changedFields"]) == ("10.00", "12.00", ["price"])


def test_customers_see_an_applied_import(preview_import, apply_import, list_menu):
    list_menu()

    apply_import(preview_import(MENU))

    assert list_menu() == IMPORTED_MENU


def test_importing_again_updates_instead_of_duplicating(preview_import, apply_import, list_menu):
    apply_import(preview_import(MENU))

    apply_import(preview_import(MENU.replace("12", "14")))

    assert list_menu() == [("Tea", "14.00"), ("Coffee", "30.00")]


def test_update_keeps_the_addons(database, store, preview_import, apply_import):
    addon_groups = [build_addon_group()]
    item = ItemFactory(store=store, name_en="Tea", addon_groups=addon_groups)

    apply_import(preview_import(MENU))

    database.refresh(item)
    assert (item.price, item.addon_groups) == (12, addon_groups)


def test_item_added_after_the_preview_is_not_duplicated(store, preview_import, apply_import, list_menu):
    import_path = preview_import(MENU)
    ItemFactory(store=store, name_en="Tea")

    apply_import(import_path)

    assert list_menu() == IMPORTED_MENU


def test_import_without_a_price_column_cannot_be_applied(store_client, preview_import):
    assert store_client.post(f"{preview_import(UNRECOGNIZED_MENU)}/apply").json["code"] == "columns_missing"


def test_corrected_mapping_is_applied(
    store_client, preview_import, run_enqueued_tasks, apply_import, list_menu
):
    import_path = preview_import(UNRECOGNIZED_MENU)
    store_client.put(f"{import_path}/mapping", json={"fields": ["name_en", "price"]})
    run_enqueued_tasks()

    apply_import(import_path)

    assert list_menu() == [("Tea", "12.00")]


@pytest.mark.parametrize("fields", [["price", "price"], ["name_en", "price", "sku"]])
def test_mapping_that_does_not_fit_the_columns_is_refused(store_client, preview_import, fields):
    assert store_client.put(f"{preview_import(MENU)}/mapping", json={"fields": fields}).status_code == 422


def test_unreadable_file_fails_with_its_reason(store_client, preview_import):
    body = store_client.get(preview_import(b"PK\x03\x04")).json

    assert (body["status"], body["errorCode"]) == ("failed", "file_unreadable")


def test_file_over_20_megabytes_is_refused(store_client):
    assert (
        post_file(store_client, "/my-store/imports", bytes(21 * 1024 * 1024)).json["code"] == "file_too_large"
    )


def test_second_request_to_apply_is_refused(store_client, preview_import):
    import_path = preview_import(MENU)
    store_client.post(f"{import_path}/apply")

    assert store_client.post(f"{import_path}/apply").json["code"] == "import_already_started"


def test_two_workers_apply_an_import_once(store, store_client, preview_import, run_task, list_menu):
    store_client.post(f"{preview_import(MENU)}/apply")

    run_concurrently([lambda: run_task("catalog.process_import", str(store.id))] * 2)

    assert list_menu() == IMPORTED_MENU


def test_crash_while_applying_writes_nothing(preview_import, apply_import, list_menu, monkeypatch):
    def raise_connection_error(_store_id):
        raise ConnectionError

    monkeypatch.setattr(storage, "mark_catalog_changed", raise_connection_error)

    with pytest.raises(ConnectionError):
        apply_import(preview_import(MENU))

    assert list_menu() == []


def test_progress_is_visible_before_the_import_commits(
    store_client, preview_import, apply_import, monkeypatch
):
    import_path = preview_import(MENU)
    bodies = []

    def read_import_in_thread(_store_id):
        bodies.extend(run_concurrently([lambda: store_client.get(import_path).json]))

    monkeypatch.setattr(storage, "mark_catalog_changed", read_import_in_thread)

    apply_import(import_path)

    assert [(body["status"], body["appliedCount"]) for body in bodies] == [("applying", 2)]


@pytest.mark.parametrize(("delay_minutes", "expected_status"), [(1, "applied"), (6, "failed")])
def test_sweep_resolves_an_import_whose_task_was_lost(
    adapters,
    store_client,
    preview_import,
    run_task,
    run_enqueued_tasks,
    time_machine,
    delay_minutes,
    expected_status,
):
    import_path = preview_import(MENU)
    store_client.post(f"{import_path}/apply")
    adapters.task_queue.tasks.clear()
    time_machine.move_to(get_current_time() + timedelta(minutes=delay_minutes))

    run_task("catalog.sweep_imports")
    run_enqueued_tasks()

    assert store_client.get(import_path).json["status"] == expected_status


def test_import_is_deleted_after_a_day(store_client, preview_import, run_task, time_machine):
    import_path = preview_import(MENU)
    time_machine.move_to(get_current_time() + timedelta(hours=25))

    run_task("catalog.sweep_imports")

    assert store_client.get(import_path).status_code == 404


def test_statement_count_does_not_grow_with_the_rows(store_client, preview_import, record_statements):
    path = f"{preview_import(MENU)}/rows?outcome=new"
    with record_statements() as short_list_statements:
        store_client.get(f"{path}&limit=1")

    with record_statements() as long_list_statements:
        rows = store_client.get(path).json["items"]

    assert len(rows) > 1
    assert len(long_list_statements) == len(short_list_statements)
