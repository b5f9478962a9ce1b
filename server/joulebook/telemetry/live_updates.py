"""Tells the owners' devices what a committed batch changed."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from joulebook.billing.service import has_entitlement
from joulebook.cars.snapshots import convert_state_to_snapshot
from joulebook.live import emit_to_user
from joulebook.presence import filter_connected_user_ids
from joulebook.telemetry.runs import CarRun
from joulebook.telemetry.towns import find_town


def emit_live_updates(
    runs: Sequence[CarRun], trip_car_ids: Collection[UUID], session_car_ids: Collection[UUID], now: datetime
) -> None:
    connected_user_ids = filter_connected_user_ids({run.car.user_id for run in runs})
    for run in runs:
        car = run.car
        if car.user_id not in connected_user_ids or not has_entitlement(car.user, now):
            continue
        snapshot = convert_state_to_snapshot(car, run.fold.state, find_town(run.fold.state.signals.position), now)
        emit_to_user(car.user_id, "snapshot", {"carId": str(car.id), "snapshot": snapshot.model_dump(mode="json")})
        changed = ["trips"] if car.id in trip_car_ids else []
        if car.id in session_car_ids:
            has_ended_session = any(session.status != "active" for session in run.fold.sessions)
            changed += ["charges", "capacity"] if has_ended_session else ["charges"]
        if changed:
            emit_to_user(car.user_id, "logbook", {"carId": str(car.id), "changed": changed})
