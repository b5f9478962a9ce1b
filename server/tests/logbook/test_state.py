from pathlib import Path

import pytest

from dev.simulator import CarSimulator
from joulebook.logbook.fold import advance_time, apply_records
from joulebook.logbook.state import Fold, decode_state, encode_state
from tests.folding import FOLD_SETTINGS, build_logbook, decode_records

# The first release's encoding of the state after simulate_until_mid_trip. Never regenerate it.
RELEASED_STATE_PATH = Path(__file__).with_name("released_state.msgpack")


def simulate_until_mid_trip():
    return CarSimulator(soc_pct=40).charge(to_soc=50).park(hours=1).drive(km=3)


def resume_fold(encoded_state, simulator):
    fold = Fold(decode_state(encoded_state), FOLD_SETTINGS)
    apply_records(
        fold, [record for record in decode_records(simulator.records) if record.at > fold.state.last_received_at]
    )
    advance_time(fold, simulator.now.timestamp())
    return fold


def test_state_of_first_release_continues_its_trip():
    simulator = simulate_until_mid_trip().drive(km=2).park(minutes=6)

    [trip] = resume_fold(RELEASED_STATE_PATH.read_bytes(), simulator).trips

    assert (trip.distance_km, trip.start_soc) == pytest.approx((5, 50), abs=0.01)


def test_held_records_survive_encoding():
    simulator = CarSimulator(soc_pct=50).sleep(hours=9).set_soc(80)
    encoded_state = encode_state(build_logbook(simulator).state)

    [session] = resume_fold(encoded_state, simulator.sleep(minutes=2)).sessions

    assert (session.start_soc, session.end_soc) == (50, 80)
