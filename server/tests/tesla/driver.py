"""Acts as the Tesla account's owner and as the app, against the fake Tesla over HTTP."""

from urllib.parse import parse_qsl, urlsplit

import requests

from dev.fake_tesla.accounts import get_or_create_account
from dev.fake_tesla.state import FakeAccount
from joulebook.database import db
from joulebook.tesla.tasks import dispatch_tesla_upkeep

EMAIL = "driver@example.com"
ALL_SCOPES = ("vehicle_device_data", "vehicle_location")


class TeslaDriver:
    def __init__(self, store, clock, stall_request):
        self.store = store
        self.clock = clock
        self.stall_request = stall_request

    @property
    def configs(self):
        return self.store.load_state().configs

    @property
    def grants(self):
        return self.store.load_state().grants

    def count_requests(self, method, path_suffix):
        return sum(item.method == method and item.path.endswith(path_suffix) for item in self.store.list_requests())

    def get_vin(self, name, email=EMAIL):
        with self.store.edit_state() as state:
            return next(item.vin for item in get_or_create_account(state, email).vehicles if item.name == name)

    def set_vehicles(self, vehicles, email=EMAIL, region="eu"):
        with self.store.edit_state() as state:
            subject = get_or_create_account(state, email).subject
            state.accounts[email] = FakeAccount(subject=subject, region=region, vehicles=vehicles)

    def update_vehicle(self, vin, **fields):
        with self.store.edit_state() as state:
            for vehicle in state.find_vehicles(vin):
                for name, value in fields.items():
                    setattr(vehicle, name, value)

    def set_outage(self, outage):
        with self.store.edit_state() as state:
            state.set_outage(outage)

    def revoke_grants(self):
        with self.store.edit_state() as state:
            state.revoke_grants(EMAIL)

    def sign_in(self, client, email=EMAIL, scopes=ALL_SCOPES):
        """Return the code and state of the redirect."""
        url = client.post("/tesla/authorizations").json["url"]
        form = {"email": email, "scope": scopes, "decision": "allow"}
        response = requests.post(url, data=form, allow_redirects=False, timeout=5)
        return dict(parse_qsl(urlsplit(response.headers["Location"]).query))

    def authorize(self, client, email=EMAIL, scopes=ALL_SCOPES):
        """Return the id of the authorized account."""
        return client.post("/tesla/accounts", json=self.sign_in(client, email, scopes)).json["id"]

    def link_car(self, client, name="Aurora", email=EMAIL, scopes=ALL_SCOPES):
        """Link one car, run the upkeep that configures it, and return it."""
        account_id = self.authorize(client, email, scopes)
        response = client.post(f"/tesla/accounts/{account_id}/cars", json={"vins": [self.get_vin(name, email)]})
        self.run_upkeep()
        return response.json["items"][0]

    def run_upkeep(self, **elapsed):
        """The second run executes the cleanups that the first one queued."""
        self.clock.advance_time(**elapsed)
        dispatch_tesla_upkeep()
        dispatch_tesla_upkeep()
        db.session.expire_all()


def get_link(client):
    [link] = client.get("/tesla/links").json["items"]
    return link


def get_car(client):
    [car] = client.get("/cars").json["items"]
    return car
