from tests.factories.core import RiderFactory, UserFactory


def test_request_without_a_token_is_unauthorized(client):
    response = client.get("/me")

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_sign_out_revokes_the_token(create_client):
    user_client = create_client(UserFactory().id)

    user_client.delete("/auth/session")

    assert user_client.get("/me").status_code == 401


def test_socket_with_an_invalid_token_is_refused(app):
    assert not app.extensions["socketio"].test_client(app, auth={"token": "invalid"}).is_connected()


def test_socket_receives_only_the_events_of_its_user(adapters, connect_socket):
    user, other_user = UserFactory.create_batch(2)
    socket = connect_socket(user.id)

    adapters.event_publisher.publish_event("order.status", {"version": 1}, [user.id])
    adapters.event_publisher.publish_event("order.status", {"version": 2}, [other_user.id])

    assert [message["args"] for message in socket.get_received()] == [[{"version": 1}]]


def test_sign_out_stops_socket_events(adapters, create_client, connect_socket):
    user = UserFactory()
    socket = connect_socket(user.id)
    create_client(user.id).delete("/auth/session")

    adapters.event_publisher.publish_event("order.status", {}, [user.id])

    assert [message["name"] for message in socket.get_received()] == ["account.changed"]


def test_sign_out_keeps_the_other_sessions_of_the_user(create_client):
    user = UserFactory()
    other_device_client = create_client(user.id)

    create_client(user.id).delete("/auth/session")

    assert other_device_client.get("/me").status_code == 200


def test_sign_out_makes_a_rider_unavailable(create_client, database):
    rider = RiderFactory()

    create_client(rider.user_id).delete("/auth/session")

    database.refresh(rider)
    assert not rider.is_available
