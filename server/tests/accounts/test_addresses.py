import pytest

from ataba.services.accounts.addresses import MAX_ADDRESS_COUNT
from tests.concurrency import run_concurrently
from tests.factories.core import AddressFactory, CityFactory, RiderFactory, UserFactory, get_default_city

ZAMALEK = {"label": "Home", "line": "14 Brazil St", "lat": 30.0626, "lng": 31.2197}
ALEXANDRIA_POINT = {"lat": 31.2001, "lng": 29.9187}


@pytest.fixture
def customer(app):
    get_default_city()
    return UserFactory()


@pytest.fixture
def customer_client(create_client, customer):
    return create_client(customer.id)


def test_new_address_belongs_to_the_city_of_its_point(customer_client):
    response = customer_client.post("/addresses", json=ZAMALEK)

    assert (response.status_code, response.json["cityId"]) == (201, str(get_default_city().id))


def test_address_outside_every_city_is_refused(customer_client):
    response = customer_client.post("/addresses", json=ZAMALEK | ALEXANDRIA_POINT)

    assert response.json["code"] == "city_not_served"


@pytest.mark.parametrize(
    ("field_name", "value"), [("label", "  "), ("line", "x" * 201), ("lat", 91), ("notes", "\x00")]
)
def test_invalid_field_is_named(customer_client, field_name, value):
    response = customer_client.post("/addresses", json=ZAMALEK | {field_name: value})

    assert list(response.json["details"]["fields"]) == [field_name]


def test_list_holds_only_own_addresses(customer_client, customer):
    own_address = AddressFactory(user=customer)
    AddressFactory()

    items = customer_client.get("/addresses").json["items"]

    assert [item["id"] for item in items] == [str(own_address.id)]


def test_list_statement_count_is_constant(customer_client, customer, record_statements):
    AddressFactory(user=customer)
    with record_statements() as short_list_statements:
        customer_client.get("/addresses")
    AddressFactory.create_batch(3, user=customer, city=CityFactory(kuwait=True))

    with record_statements() as long_list_statements:
        customer_client.get("/addresses")

    assert len(long_list_statements) == len(short_list_statements)


def test_moved_address_changes_its_city(customer_client, customer):
    address = AddressFactory(user=customer)
    kuwait = CityFactory(kuwait=True)

    response = customer_client.put(f"/addresses/{address.id}", json=ZAMALEK | kuwait.center._asdict())

    assert response.json["cityId"] == str(kuwait.id)


def test_refused_update_changes_nothing(customer_client, customer):
    address = AddressFactory(user=customer, label="Work")

    customer_client.put(f"/addresses/{address.id}", json=ZAMALEK | ALEXANDRIA_POINT)

    assert customer_client.get("/addresses").json["items"][0]["label"] == "Work"


def test_deleted_address_is_not_listed(customer_client, customer):
    address = AddressFactory(user=customer)

    customer_client.delete(f"/addresses/{address.id}")

    assert customer_client.get("/addresses").json["items"] == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_address_of_another_customer_is_not_found(customer_client, method):
    response = customer_client.open(f"/addresses/{AddressFactory().id}", method=method, json=ZAMALEK)

    assert response.status_code == 404


def test_concurrent_requests_cannot_exceed_the_address_limit(create_client, customer):
    AddressFactory.create_batch(MAX_ADDRESS_COUNT - 1, user=customer)
    clients = [create_client(customer.id) for _ in range(4)]

    responses = run_concurrently(
        [lambda client=client: client.post("/addresses", json=ZAMALEK) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_rider_cannot_list_addresses(create_client):
    assert create_client(RiderFactory().user_id).get("/addresses").status_code == 403
