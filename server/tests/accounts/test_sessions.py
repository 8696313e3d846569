from tests.factories.core import UserFactory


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
