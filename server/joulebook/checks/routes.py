from joulebook.api.blueprints import create_signed_in_blueprint
from joulebook.auth.sessions import get_current_user
from joulebook.checks.schemas import Checks, ChecksQuery
from joulebook.checks.service import build_checks
from joulebook.services import get_now

# Not an entitled blueprint: an account without a subscription gets a sentence that says so.
blueprint = create_signed_in_blueprint("checks")


@blueprint.get("/checks", responses={200: Checks})
def get_checks(query: ChecksQuery) -> Checks:
    """Return each car's spoken answers and widget values, from the cache. No car is contacted."""
    return build_checks(get_current_user(), get_now(), uses_24_hour_clock=query.hour_cycle == "h23")
