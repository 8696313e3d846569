import pytest

from tests.factories.core import get_default_city


@pytest.fixture
def city(app):
    return get_default_city()


@pytest.fixture
def center_query(city):
    """The query string of a customer at the city center."""
    return {"cityId": city.id, "lat": city.lat, "lng": city.lng}


@pytest.fixture
def list_names(client, center_query):
    """Return a function that gives the English names on the first page of a list."""

    def fetch_names(path, **query):
        response = client.get(path, query_string=center_query | query)
        assert response.status_code == 200, response.json
        return [entry["nameEn"] for entry in response.json["items"]]

    return fetch_names


@pytest.fixture
def list_name_pages(client, center_query):
    """Return a function that gives the English names on each page of a list."""

    def fetch_pages(path, **query):
        pages = [client.get(path, query_string=center_query | query).json]
        while cursor := pages[-1]["nextCursor"]:
            pages.append(client.get(path, query_string=center_query | query | {"cursor": cursor}).json)
        return [[entry["nameEn"] for entry in page["items"]] for page in pages]

    return fetch_pages


@pytest.fixture
def refresh_statistics(run_task, run_enqueued_tasks):
    def run_tasks():
        run_task("browse.enqueue_statistics_refreshes")
        run_enqueued_tasks()

    return run_tasks
