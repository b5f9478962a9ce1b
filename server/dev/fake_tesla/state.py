"""The fake's state. It lives in Redis, so that the fake's server, the seed and the control API share it."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Any, Literal, cast

from pydantic import BaseModel
from redis import Redis

from joulebook.tesla.settings import Region

MAX_LOGGED_REQUESTS = 10_000

Outage = Literal["unavailable", "rate_limited", "billing_limit"]


class FakeVehicle(BaseModel):
    vin: str
    name: str | None = None
    access_type: Literal["OWNER", "DRIVER"] = "OWNER"
    computer: Literal["current", "intel", "tegra"] = "current"
    firmware_version: str = "2026.32.4 5f1c0de2"
    is_key_paired: bool = True
    is_streaming_switch_on: bool = True
    key_count: int = 3
    other_config_count: int = 0
    # The status and message with which each request for this car fails.
    error: tuple[int, str] | None = None


class FakeAccount(BaseModel):
    subject: str
    region: Region = "eu"
    vehicles: list[FakeVehicle] = []

    def find_vehicle(self, vin: str) -> FakeVehicle | None:
        return next((vehicle for vehicle in self.vehicles if vehicle.vin == vin), None)


class Grant(BaseModel):
    """One authorization: first a code, then the current pair of tokens."""

    email: str
    scopes: list[str]
    issued_at: datetime
    code: str | None = None
    access_token: str | None = None
    refresh_token: str | None = None


class FakeTeslaState(BaseModel):
    accounts: dict[str, FakeAccount] = {}
    grants: list[Grant] = []
    configs: dict[str, dict[str, Any]] = {}
    unregistered_regions: set[Region] = set()
    outage: Outage | None = None
    max_page_size: int = 100

    def find_vehicles(self, vin: str) -> list[FakeVehicle]:
        return [vehicle for account in self.accounts.values() if (vehicle := account.find_vehicle(vin))]

    def revoke_grants(self, email: str) -> None:
        self.grants = [grant for grant in self.grants if grant.email != email]

    def set_outage(self, outage: Outage | None) -> None:
        self.outage = outage
        if outage == "billing_limit":
            self.configs.clear()


class LoggedRequest(BaseModel):
    method: str
    path: str


class FakeTeslaStore:
    def __init__(self, redis: Redis, namespace: str) -> None:
        self._redis = redis
        self._state_key = f"{namespace}:fake_tesla:state"
        self._log_key = f"{namespace}:fake_tesla:requests"

    def load_state(self) -> FakeTeslaState:
        return FakeTeslaState.model_validate_json(cast(bytes | None, self._redis.get(self._state_key)) or "{}")

    @contextmanager
    def edit_state(self) -> Iterator[FakeTeslaState]:
        with self._redis.lock(f"{self._state_key}:lock", timeout=10, sleep=0.005):
            state = self.load_state()
            yield state
            self._redis.set(self._state_key, state.model_dump_json())

    def log_request(self, method: str, path: str) -> None:
        self._redis.rpush(self._log_key, LoggedRequest(method=method, path=path).model_dump_json())
        self._redis.ltrim(self._log_key, -MAX_LOGGED_REQUESTS, -1)

    def list_requests(self) -> list[LoggedRequest]:
        entries = cast(list[bytes], self._redis.lrange(self._log_key, 0, -1))
        return [LoggedRequest.model_validate_json(entry) for entry in entries]
