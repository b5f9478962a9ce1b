from joulebook.api.blueprints import create_entitled_blueprint
from joulebook.auth.sessions import get_current_user
from joulebook.charges.schemas import ChargeCostUpdate, ChargeDetail, ChargeList, ChargeListQuery, ChargePath
from joulebook.charges.service import build_charge_list, load_charge_detail, reset_session_cost, set_session_cost

blueprint = create_entitled_blueprint("charges")


@blueprint.get("/charges", responses={200: ChargeList})
def list_charges(query: ChargeListQuery) -> ChargeList:
    """List a car's charge sessions, with the active one and month totals."""
    return build_charge_list(get_current_user(), query)


@blueprint.get("/charges/<charge_id>", responses={200: ChargeDetail})
def get_charge(path: ChargePath) -> ChargeDetail:
    """Return a session with its curves and cost breakdown."""
    return load_charge_detail(get_current_user(), path.charge_id)


@blueprint.put("/charges/<charge_id>/cost", responses={200: ChargeDetail})
def update_charge_cost(path: ChargePath, body: ChargeCostUpdate) -> ChargeDetail:
    """Enter a rate or a receipt total, which tariff changes then leave alone."""
    return set_session_cost(get_current_user(), path.charge_id, body)


@blueprint.delete("/charges/<charge_id>/cost", responses={200: ChargeDetail})
def reset_charge_cost(path: ChargePath) -> ChargeDetail:
    """Remove the entered cost, or without one, release the session from its kept tariff."""
    return reset_session_cost(get_current_user(), path.charge_id)
