import pytest
from pydantic import ValidationError

from ataba.config import Settings


def test_config_has_no_support_contact_by_default(client):
    config = client.get("/config").json

    assert (config["supportEmail"], config["supportPhone"]) == (None, None)


def test_config_returns_the_support_contact(app, client, settings):
    contact = {"support_email": "help@example.org", "support_phone": "+12025550123"}
    app.extensions["settings"] = settings.model_copy(update=contact)

    config = client.get("/config").json

    assert (config["supportEmail"], config["supportPhone"]) == ("help@example.org", "+12025550123")


@pytest.mark.parametrize(("name", "value"), [("support_email", "help"), ("support_phone", "02 2345 6789")])
def test_malformed_support_contact_is_refused(settings, name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**dict(settings) | {name: value})
