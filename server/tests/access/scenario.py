"""Sends requests and socket events about one set of resources, as any caller."""

from contextlib import contextmanager
from dataclasses import replace
from uuid import uuid4

import jwt

from ataba.domain.enums import ApprovalStatus, Role
from ataba.services.accounts.sessions import TOKEN_ALGORITHM
from tests.access import callers
from tests.access.callers import Caller
from tests.access.resources import Resources
from tests.factories.base import factory_session
from tests.factories.core import RiderFactory, StoreFactory, UserFactory
from tests.uploads import post_file

ROLES_OF_PLAIN_ACCOUNTS = {
    Caller.FORGED_TOKEN: Role.ADMIN,
    Caller.SIGNED_OUT_ADMIN: Role.ADMIN,
    Caller.ADMIN: Role.ADMIN,
    Caller.OTHER_CUSTOMER: Role.CUSTOMER,
    Caller.NEW_RIDER: Role.RIDER,
    Caller.NEW_OPERATOR: Role.STORE_OPERATOR,
}


def sign_with_another_key(token):
    claims = jwt.decode(token, options={"verify_signature": False})
    return jwt.encode(claims, jwt.Key.load(uuid4().hex, TOKEN_ALGORITHM), TOKEN_ALGORITHM)


class Scenario(Resources):
    def __init__(self, app, create_token):
        super().__init__(app)
        self.create_token = create_token
        self.tokens = {Caller.GUEST: None}

    def fill_placeholders(self, template):
        """Return a copy of the JSON value `template` with each `{resource.attribute}` replaced."""
        if isinstance(template, dict):
            return {name: self.fill_placeholders(value) for name, value in template.items()}
        if isinstance(template, list):
            return [self.fill_placeholders(value) for value in template]
        return template.format_map(self) if isinstance(template, str) else template

    def build_request(self, rule):
        templates = {"route": rule.route, "query": rule.query, "body": rule.body, "headers": rule.headers}
        return replace(rule, **self.fill_placeholders(templates))

    def get_token(self, caller):
        if caller not in self.tokens:
            token = self.create_token(self._get_user_id(caller))
            self.tokens[caller] = sign_with_another_key(token) if caller is Caller.FORGED_TOKEN else token
            if caller is Caller.SIGNED_OUT_ADMIN:
                self.create_client(caller).delete("/auth/session")
        return self.tokens[caller]

    def create_client(self, caller):
        client = self.app.test_client()
        if token := self.get_token(caller):
            client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return client

    def send_request(self, request, caller):
        """Send the result of build_request. A `body` of type bytes is sent as it is."""
        client = self.create_client(caller)
        method, path = request.route.split()
        body = {"data" if isinstance(request.body, bytes) else "json": request.body}
        with self.apply_approval_status(caller):
            if request.file is not None:
                return post_file(client, path, request.file)
            return client.open(
                path,
                method=method,
                query_string=request.query,
                headers=request.headers,
                buffered=True,
                **body,
            )

    def connect_socket(self, caller):
        return self.app.extensions["socketio"].test_client(self.app, auth={"token": self.get_token(caller)})

    @contextmanager
    def apply_approval_status(self, caller):
        if caller in callers.RIDER_STATUSES:
            partner, status = self.rider, callers.RIDER_STATUSES[caller]
        elif caller in callers.STORE_STATUSES:
            partner, status = self.store, callers.STORE_STATUSES[caller]
        else:
            yield
            return
        partner.status = status
        factory_session.commit()
        yield
        partner.status = ApprovalStatus.APPROVED
        factory_session.commit()

    def _get_user_id(self, caller):
        if caller is Caller.CUSTOMER:
            return self.customer.id
        if caller in callers.RIDER | callers.UNAPPROVED_RIDERS:
            return self.rider.user_id
        if caller in callers.OPERATOR | callers.UNAPPROVED_OPERATORS:
            return self.store.owner_id
        if caller is Caller.OTHER_RIDER:
            return RiderFactory().user_id
        if caller is Caller.OTHER_OPERATOR:
            return StoreFactory().owner_id
        return UserFactory(role=ROLES_OF_PLAIN_ACCOUNTS[caller]).id
