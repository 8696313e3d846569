from datetime import timedelta

from sqlalchemy import select

from ataba.domain.clock import get_current_time
from ataba.models.accounts.sign_in import SignInChallenge, UserSession
from tests.factories.core import RiderFactory, UserFactory


def test_code_request_is_deleted_after_an_hour(client, database, run_task, time_machine):
    client.post("/auth/request", json={"email": "old@example.org"})
    time_machine.move_to(get_current_time() + timedelta(minutes=5))
    client.post("/auth/request", json={"email": "recent@example.org"})
    time_machine.shift(timedelta(minutes=56))

    run_task("accounts.delete_expired_codes")

    assert database.scalars(select(SignInChallenge.recipient)).all() == ["recent@example.org"]


def test_session_is_deleted_after_ninety_days(create_token, database, run_task, time_machine):
    inactive_user, recent_user = UserFactory.create_batch(2)
    create_token(inactive_user.id)
    time_machine.move_to(get_current_time() + timedelta(days=2))
    create_token(recent_user.id)
    time_machine.shift(timedelta(days=89))

    run_task("accounts.delete_expired_sessions")

    assert database.scalars(select(UserSession.user_id)).all() == [recent_user.id]


def test_expired_session_is_refused_before_it_is_deleted(create_client, time_machine):
    user_client = create_client(UserFactory().id)
    time_machine.move_to(get_current_time() + timedelta(days=91))

    assert user_client.get("/me").status_code == 401


def test_rider_location_is_deleted_after_a_day(database, run_task):
    rider = RiderFactory(heading=90, located_at=get_current_time() - timedelta(hours=25))

    run_task("accounts.delete_expired_locations")

    database.refresh(rider)
    assert (rider.lat, rider.lng, rider.heading, rider.located_at) == (None, None, None, None)


def test_recent_rider_location_is_kept(database, run_task):
    rider = RiderFactory(located_at=get_current_time() - timedelta(hours=23))

    run_task("accounts.delete_expired_locations")

    database.refresh(rider)
    assert rider.location == rider.city.center
