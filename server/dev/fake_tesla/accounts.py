"""The Tesla accounts that the fake creates at first sign-in."""

import hashlib
import uuid

from dev.fake_tesla.state import FakeAccount, FakeTeslaState, FakeVehicle


def get_or_create_account(state: FakeTeslaState, email: str) -> FakeAccount:
    if email not in state.accounts:
        state.accounts[email] = FakeAccount(subject=str(uuid.uuid4()), vehicles=build_default_vehicles(email))
    return state.accounts[email]


def build_default_vehicles(email: str) -> list[FakeVehicle]:
    """All five models, each setup step, and one car that cannot stream. Six can be linked: one over the limit."""

    def build_vin(prefix: str) -> str:
        digest = hashlib.sha256(f"{email} {prefix}".encode()).digest()
        return f"{prefix}{int.from_bytes(digest) % 1_000_000:06}"

    return [
        FakeVehicle(vin=build_vin("XP7YGCEK0RB"), name="Aurora"),
        FakeVehicle(vin=build_vin("LRW3E7EK0PC"), name="Comet"),
        FakeVehicle(vin=build_vin("7SAXCBE50PF"), name="Heron"),
        FakeVehicle(vin=build_vin("7G2CEHED0RA"), name="Atlas", is_key_paired=False),
        FakeVehicle(vin=build_vin("5YJSA1E50NF"), name="Vega"),
        FakeVehicle(vin=build_vin("5YJXCAE20KF"), name="Falcon", computer="intel", is_streaming_switch_on=False),
        FakeVehicle(vin=build_vin("5YJSA1H10FF"), name="Old Blue", computer="tegra", firmware_version="2022.8.10.17"),
    ]
