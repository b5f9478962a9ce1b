from joulebook.api.blueprints import create_signed_in_blueprint
from joulebook.auth.sessions import get_current_user
from joulebook.usage.schemas import UsageReport
from joulebook.usage.service import record_usage

blueprint = create_signed_in_blueprint("usage")


@blueprint.post("/usage", responses={204: None})
def report_usage(body: UsageReport) -> None:
    """Add screen views to the anonymous daily totals."""
    record_usage(get_current_user(), body)
