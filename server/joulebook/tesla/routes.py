import logging

from flask import Response

from joulebook.api.blueprints import create_entitled_blueprint, create_public_blueprint, create_signed_in_blueprint
from joulebook.api.errors import ApiError, ErrorResponse, build_error_response
from joulebook.api.rate_limits import limiter
from joulebook.auth.sessions import get_current_user
from joulebook.cars.schemas import CarList, CarPath, CarResponse
from joulebook.cars.service import get_user_car
from joulebook.services import get_settings
from joulebook.tesla.authorization import complete_authorization, start_authorization
from joulebook.tesla.errors import InvalidCodeError, LinkExpiredError, MissingScopeError, TeslaError
from joulebook.tesla.linking import link_cars
from joulebook.tesla.schemas import (
    CarLinkList,
    LinkCarsRequest,
    TeslaAccountPath,
    TeslaAccountResponse,
    TeslaAuthorization,
    TeslaAuthorizationResult,
    TeslaVehicleList,
)
from joulebook.tesla.status import check_link, describe_account, list_links, list_vehicles

TESLA_REQUEST_LIMIT = "30 per minute"

logger = logging.getLogger(__name__)

linking_blueprint = create_entitled_blueprint("tesla_linking")
links_blueprint = create_signed_in_blueprint("tesla_links")
partner_blueprint = create_public_blueprint("tesla_partner")

limit_tesla_requests = limiter.shared_limit(TESLA_REQUEST_LIMIT, scope="tesla")


@linking_blueprint.post("/tesla/authorizations", responses={200: TeslaAuthorization})
@limit_tesla_requests
def create_tesla_authorization() -> TeslaAuthorization:
    """Start the OAuth flow with a single-use state that is bound to the user."""
    url = start_authorization(get_current_user())
    return TeslaAuthorization(url=url, redirect_uri=get_settings().tesla.redirect_uri)


@linking_blueprint.post("/tesla/accounts", responses={200: TeslaAccountResponse})
@limit_tesla_requests
def create_tesla_account(body: TeslaAuthorizationResult) -> TeslaAccountResponse:
    """Finish the OAuth flow. For a Tesla account that the user has authorized before, this reconnects its cars."""
    return describe_account(complete_authorization(get_current_user(), body.code, body.state))


@linking_blueprint.get(
    "/tesla/accounts/<uuid:account_id>/vehicles", responses={200: TeslaVehicleList, 403: ErrorResponse}
)
@limit_tesla_requests
def list_tesla_vehicles(path: TeslaAccountPath) -> TeslaVehicleList:
    """List the Tesla account's cars with their eligibility."""
    return list_vehicles(get_current_user(), path.account_id)


@linking_blueprint.post("/tesla/accounts/<uuid:account_id>/cars", responses={200: CarList, 403: ErrorResponse})
@limit_tesla_requests
def link_tesla_cars(path: TeslaAccountPath, body: LinkCarsRequest) -> CarList:
    """Link all of the cars or none. Their telemetry is configured in the background."""
    cars = link_cars(get_current_user(), path.account_id, set(body.vins))
    return CarList(items=[CarResponse.model_validate(car) for car in cars])


@linking_blueprint.post("/cars/<uuid:car_id>/link-check", responses={200: CarLinkList, 403: ErrorResponse})
@limit_tesla_requests
def check_car_link(path: CarPath) -> CarLinkList:
    """Apply the car's telemetry configuration now and return every link's status."""
    return check_link(get_current_user(), get_user_car(get_current_user(), path.car_id))


@links_blueprint.get("/tesla/links", responses={200: CarLinkList})
def list_car_links() -> CarLinkList:
    """Return each car's link status as of the last sync."""
    return list_links(get_current_user())


@partner_blueprint.get("/.well-known/appspecific/com.tesla.3p.public-key.pem", doc_ui=False)
def get_partner_public_key() -> Response:
    return Response(get_settings().tesla.public_key_pem, mimetype="application/x-pem-file")


@partner_blueprint.get("/tesla/callback", doc_ui=False)
def show_callback_page() -> Response:
    """The app's web view stops before this page, so only a browser reaches it."""
    return Response("Open Joulebook to link your car.", mimetype="text/plain")


@linking_blueprint.errorhandler(TeslaError)
def build_tesla_error_response(error: TeslaError) -> Response:
    match error:
        case LinkExpiredError():
            api_error = ApiError(403, "link_expired", "The Tesla authorization has expired")
        case InvalidCodeError():
            api_error = ApiError(422, "authorization_expired", "code is expired or used", field="code")
        case MissingScopeError():
            api_error = ApiError(422, "tesla_scope_missing", str(error), field="code")
        case _:
            logger.warning("Tesla request failed: %s", error)
            api_error = ApiError(503, "tesla_unavailable", "Tesla is unavailable")
    return build_error_response(api_error)
