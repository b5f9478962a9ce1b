from joulebook.api.blueprints import create_signed_in_blueprint
from joulebook.api.errors import ErrorResponse
from joulebook.auth.sessions import get_current_user
from joulebook.billing.schemas import Entitlement, PurchaseRequest, TrialRequest
from joulebook.billing.subscriptions import apply_receipt, build_entitlement, start_trial

blueprint = create_signed_in_blueprint("billing")


@blueprint.get("/subscription", responses={200: Entitlement})
def get_entitlement() -> Entitlement:
    """Return the subscription's state and the plans on offer."""
    return build_entitlement(get_current_user())


@blueprint.put("/subscription/trial", responses={200: Entitlement, 409: ErrorResponse})
def put_trial(body: TrialRequest) -> Entitlement:
    """Start the account's only trial."""
    user = get_current_user()
    start_trial(user, body.plan)
    return build_entitlement(user)


@blueprint.put("/subscription/purchase", responses={200: Entitlement, 409: ErrorResponse})
def put_purchase(body: PurchaseRequest) -> Entitlement:
    """Verify the receipt of a new or restored purchase, and store its subscription."""
    user = get_current_user()
    apply_receipt(user, body.receipt)
    return build_entitlement(user)
