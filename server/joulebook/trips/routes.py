from joulebook.api.blueprints import create_entitled_blueprint
from joulebook.auth.sessions import get_current_user
from joulebook.cars.schemas import CarQuery
from joulebook.trips.queries import count_trips, get_user_trip, list_tags
from joulebook.trips.responses import build_trip_detail
from joulebook.trips.schemas import (
    TagList,
    TripCount,
    TripDetail,
    TripFilter,
    TripPage,
    TripPageQuery,
    TripPath,
    TripUpdate,
)
from joulebook.trips.service import apply_trip_update, delete_user_trip, fetch_trip_page

blueprint = create_entitled_blueprint("trips")


@blueprint.get("/trips", responses={200: TripPage})
def list_trips(query: TripPageQuery) -> TripPage:
    """List a car's trips, newest first, with month totals."""
    return fetch_trip_page(get_current_user(), query)


@blueprint.get("/trips/count", responses={200: TripCount})
def get_trip_count(query: TripFilter) -> TripCount:
    """Count the trips that match a filter."""
    return count_trips(get_current_user(), query)


@blueprint.get("/trips/tags", responses={200: TagList})
def list_trip_tags(query: CarQuery) -> TagList:
    """List the tags in use on a car's trips."""
    return TagList(items=list_tags(get_current_user(), query.car_id))


@blueprint.get("/trips/<uuid:trip_id>", responses={200: TripDetail})
def get_trip(path: TripPath) -> TripDetail:
    """Return a trip with its route and gaps."""
    user = get_current_user()
    return build_trip_detail(user, get_user_trip(user, path.trip_id))


@blueprint.patch("/trips/<uuid:trip_id>", responses={200: TripDetail})
def update_trip(path: TripPath, body: TripUpdate) -> TripDetail:
    """Replace a trip's tags or note."""
    return apply_trip_update(get_current_user(), path.trip_id, body)


@blueprint.delete("/trips/<uuid:trip_id>", responses={204: None})
def delete_trip(path: TripPath) -> None:
    """Delete a trip permanently."""
    delete_user_trip(get_current_user(), path.trip_id)
