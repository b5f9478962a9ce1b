"""Brings the measured columns of charge_sessions in line with the folds."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from joulebook.bulk import upsert_rows
from joulebook.charges.models import ChargeSession
from joulebook.logbook.drafts import Place, SessionDraft
from joulebook.logbook.matching import Span, match_spans
from joulebook.logbook.series import compress_rows
from joulebook.telemetry.rows import (
    StoredRow,
    build_lock_statement,
    build_row_spans,
    delete_rows,
    join_series,
    lock_rows_since,
)
from joulebook.telemetry.runs import CarRun
from joulebook.telemetry.times import to_datetime, to_optional_datetime
from joulebook.telemetry.towns import find_place_label

LOCK_SESSIONS = build_lock_statement(
    ChargeSession,
    ChargeSession.encoded_curves,
    ChargeSession.located_at_home,
    ChargeSession.override_currency,
    ChargeSession.locked_tariff_id,
)


def store_sessions(runs: Sequence[CarRun]) -> dict[UUID, datetime]:
    """Return, per car whose sessions changed, the time from which they were written again."""
    runs = [run for run in runs if run.is_refold or run.fold.state.session != run.base_state.session]
    if not runs:
        return {}
    since_by_car = {run.car.id: _get_scope_start(run) for run in runs}
    stored_rows_by_car = lock_rows_since(LOCK_SESSIONS, since_by_car)
    rows = []
    for run in runs:
        sessions, stored_rows = run.fold.sessions, stored_rows_by_car[run.car.id]
        matches = match_spans(
            [Span(session.opened_at, session.end_at or run.fold.state.clock) for session in sessions],
            build_row_spans(stored_rows, run.stored_clock),
            [index for index, row in enumerate(stored_rows) if row.override_currency or row.locked_tariff_id],
        )
        for session, match in zip(sessions, matches, strict=True):
            row_id = uuid4() if match.kept_index is None else stored_rows[match.kept_index].id
            # The row with a session's earlier samples starts with it, but an edited row can win the id.
            earlier_row = next((row for row in stored_rows if row.start_at == to_datetime(session.start_at)), None)
            rows.append({"id": row_id, **_build_columns(run, session, earlier_row)})

    stored_ids = {row.id for stored_rows in stored_rows_by_car.values() for row in stored_rows}
    delete_rows(ChargeSession, stored_ids - {row["id"] for row in rows})
    upsert_rows(ChargeSession, rows)
    return since_by_car


def _get_scope_start(run: CarRun) -> datetime:
    """Sessions before that of the base state are final."""
    base_session = run.base_state.session
    return to_datetime(base_session.opened_at if base_session else run.fold.state.first_record_at or 0)


def _build_columns(run: CarRun, session: SessionDraft, stored_row: StoredRow | None) -> dict[str, Any]:
    place = session.place if run.car.user.has_location_consent else Place(None, session.place.located_at_home)
    # The erasure of location turns a session's coordinates into this flag, which no record can restore.
    # An unrecorded session is exempt, since it loses its place when the odometer shows that the car has moved.
    is_flag_kept = place.position is None and not session.is_unrecorded
    stored_located_at_home = stored_row.located_at_home if stored_row and is_flag_kept else None
    return {
        "car_id": run.car.id,
        "start_at": to_datetime(session.start_at),
        "end_at": to_optional_datetime(session.end_at),
        "status": session.status,
        "is_dc": session.is_dc,
        "is_unrecorded": session.is_unrecorded,
        "has_gaps": session.has_gaps,
        "energy_added_kwh": session.energy_added_kwh,
        "battery_energy_kwh": session.battery_energy_kwh,
        "energy_estimated": session.is_energy_estimated,
        "start_soc": session.start_soc,
        "end_soc": session.end_soc,
        "charge_limit_soc": session.limit_soc,
        "max_kw": session.max_kw,
        "lat": place.position.lat if place.position else None,
        "lon": place.position.lon if place.position else None,
        "label": find_place_label(place),
        "located_at_home": stored_located_at_home if place.located_at_home is None else place.located_at_home,
        "encoded_curves": compress_rows(
            join_series([stored_row.encoded_curves] if stored_row else [], session.samples)
        ),
    }
