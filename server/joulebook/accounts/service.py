from joulebook.accounts.locks import lock_user
from joulebook.accounts.models import ErasureRequest, User
from joulebook.accounts.schemas import Account, AccountUpdate, Consent, ConsentUpdate, HomeLocation, Units
from joulebook.alerts.deferral import update_deferred_alerts
from joulebook.api.errors import ApiError
from joulebook.database import db
from joulebook.recompute.requests import request_recompute
from joulebook.services import get_now
from joulebook.telemetry.scheduling import request_processing
from joulebook.tesla.service import request_telemetry_sync


def build_account(user: User) -> Account:
    has_home = user.home_lat is not None and user.home_lon is not None
    return Account(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        timezone=user.timezone,
        energy_zone=user.energy_zone,
        units=build_units(user),
        consent=build_consent(user),
        is_consent_reviewed=user.consent_reviewed_at is not None,
        home=HomeLocation(lat=user.home_lat, lon=user.home_lon) if has_home else None,
    )


def build_units(user: User) -> Units:
    return Units(distance=user.distance_unit, temp=user.temperature_unit, pressure=user.pressure_unit)


def build_consent(user: User) -> Consent:
    return Consent(
        location=user.has_location_consent,
        trips=user.has_trips_consent,
        diagnostics=user.has_diagnostics_consent,
        usage=user.has_usage_consent,
    )


def apply_account_update(user: User, update: AccountUpdate) -> None:
    lock_user(user.id)
    db.session.refresh(user)
    previous_inputs = get_logbook_inputs(user)
    if update.units:
        user.distance_unit = update.units.distance
        user.temperature_unit = update.units.temp
        user.pressure_unit = update.units.pressure
    if update.energy_zone:
        user.energy_zone = update.energy_zone
    if update.timezone:
        user.timezone = update.timezone
        update_deferred_alerts(user)
    if update.consent:
        apply_consent_update(user, update.consent)
    if "home" in update.model_fields_set:
        set_home(user, update.home)
    if get_logbook_inputs(user) != previous_inputs:
        request_recompute(user.id)
        request_processing(user.id)
    db.session.commit()


def get_logbook_inputs(user: User) -> tuple[object, ...]:
    """Return the settings on which costs, capacity estimates and alert conditions depend."""
    return user.timezone, user.home_lat, user.home_lon, user.has_diagnostics_consent


def apply_consent_update(user: User, update: ConsentUpdate) -> None:
    previous_consent = build_consent(user)
    consent = previous_consent.model_copy(update=update.model_dump(exclude_none=True))
    for category, was_given in previous_consent:
        if was_given and not getattr(consent, category):
            db.session.add(ErasureRequest(user_id=user.id, category=category))
    request_telemetry_sync(user.id)
    user.has_location_consent = consent.location
    user.has_trips_consent = consent.trips
    user.has_diagnostics_consent = consent.diagnostics
    user.has_usage_consent = consent.usage
    user.consent_reviewed_at = get_now()
    if not consent.location:
        set_home(user, None)


def set_home(user: User, home: HomeLocation | None) -> None:
    if home and not user.has_location_consent:
        raise ApiError(422, "consent_required", "home requires consent.location", field="home")
    user.home_lat = home.lat if home else None
    user.home_lon = home.lon if home else None
