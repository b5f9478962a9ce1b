"""Reads the demo account through the HTTP API, as the app does."""

from itertools import product

from flask import Flask

from dev.demo.dataset import Json
from joulebook.api.pagination import MAX_PAGE_SIZE

CAPACITY_MONTH_COUNTS = (12, 240)


class ApiClient:
    def __init__(self, app: Flask, token: str) -> None:
        self._app = app
        self._headers = {"Authorization": f"Bearer {token}"}

    def send_request(self, method: str, path: str, body: Json = None, **query: str | int) -> Json:
        # Without a context of its own, a request would share the caller's database session.
        with self._app.app_context():
            response = self._app.test_client().open(
                path, method=method, json=body, query_string=query, headers=self._headers
            )
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.get_json(silent=True)

    def fetch_json(self, path: str, **query: str | int) -> Json:
        return self.send_request("GET", path, None, **query)

    def fetch_pages(self, path: str, **query: str | int) -> list[Json]:
        pages = [self.fetch_json(path, limit=MAX_PAGE_SIZE, **query)]
        while cursor := pages[-1]["nextCursor"]:
            pages.append(self.fetch_json(path, limit=MAX_PAGE_SIZE, cursor=cursor, **query))
        return pages

    def fetch_items(self, path: str, **query: str | int) -> list[Json]:
        return [item for page in self.fetch_pages(path, **query) for item in page["items"]]


def fetch_charge_list(client: ApiClient, car_id: str) -> Json:
    pages = client.fetch_pages("/charges", carId=car_id)
    return {
        "active": pages[0]["active"],
        "items": [item for page in pages for item in page["items"]],
        "months": list({month["month"]: month for page in pages for month in page["months"]}.values()),
        "nextCursor": None,
    }


def fetch_checks(client: ApiClient) -> Json:
    """The server words the answers, so they are recorded in each format. The account ends up metric again."""
    checks_by_format = {}
    for hour_cycle, distance, pressure in product(("h12", "h23"), ("mi", "km"), ("psi", "bar")):
        client.send_request("PATCH", "/account", {"units": {"distance": distance, "temp": "C", "pressure": pressure}})
        checks_by_format[f"{hour_cycle} {distance} {pressure}"] = client.fetch_json("/checks", hourCycle=hour_cycle)
    return checks_by_format


def fetch_links(client: ApiClient) -> Json:
    """Leave out the fake Tesla's address. A car whose key is paired does not use it."""
    links = client.fetch_json("/tesla/links")
    return {**links, "items": [{**link, "pairingUrl": ""} for link in links["items"]]}


def fetch_logbook(client: ApiClient, now: str) -> Json:
    """Return a DemoLogbook."""
    fetch_json = client.fetch_json
    [car] = fetch_json("/cars")["items"]
    car_id = car["id"]
    charges = fetch_charge_list(client, car_id)
    months = [month["month"] for month in charges["months"]]
    return {
        "now": now,
        "account": fetch_json("/account"),
        "entitlement": fetch_json("/subscription"),
        "car": car,
        "snapshot": fetch_json(f"/cars/{car_id}/snapshot"),
        "links": fetch_links(client),
        "checksByFormat": fetch_checks(client),
        "tariffs": fetch_json("/tariffs"),
        "trips": client.fetch_items("/trips", carId=car_id),
        "tags": fetch_json("/trips/tags", carId=car_id)["items"],
        "charges": charges,
        "capacityByMonthCount": {
            str(count): fetch_json("/capacity", carId=car_id, monthCount=count) for count in CAPACITY_MONTH_COUNTS
        },
        "insightsByMonth": {month: fetch_json("/insights", carId=car_id, month=month) for month in months[::12]},
        "energyByMonth": {month: fetch_json("/insights/energy", carId=car_id, month=month) for month in months},
        "recapsByMonth": {month: fetch_json("/insights/recap", carId=car_id, month=month) for month in months[1:]},
        "energyZones": fetch_json("/energy-zones")["zones"],
        "alerts": client.fetch_items("/alerts"),
        "alertRules": fetch_json("/alerts/rules"),
    }
