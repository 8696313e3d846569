import pytest

from tests.uploads import post_file


@pytest.fixture
def preview_import(store_client, run_enqueued_tasks):
    """Return a function that uploads a file, lets the worker read it, and gives the import's path."""

    def upload_file(content):
        file_content = content.encode() if isinstance(content, str) else content
        response = post_file(store_client, "/my-store/imports", file_content)
        run_enqueued_tasks()
        return f"/my-store/imports/{response.json['id']}"

    return upload_file


@pytest.fixture
def apply_import(store_client, run_enqueued_tasks):
    def apply_path(import_path):
        store_client.post(f"{import_path}/apply")
        run_enqueued_tasks()
        return store_client.get(import_path).json

    return apply_path


@pytest.fixture
def list_menu(client, store):
    """Return a function that gives the name and price of each item that customers see."""
    path = f"/stores/{store.id}/items"
    return lambda: [(item["nameEn"], item["price"]) for item in client.get(path).json["items"]]
