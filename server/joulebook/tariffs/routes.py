from joulebook.api.blueprints import create_entitled_blueprint
from joulebook.auth.sessions import get_current_user
from joulebook.tariffs.schemas import TariffList, TariffsUpdate
from joulebook.tariffs.service import build_tariff_list, replace_tariffs

blueprint = create_entitled_blueprint("tariffs")


@blueprint.get("/tariffs", responses={200: TariffList})
def list_tariffs() -> TariffList:
    """Return the home tariff and the default fast-charger rate, where set."""
    return build_tariff_list(get_current_user())


@blueprint.put("/tariffs", responses={200: TariffList})
def update_tariffs(body: TariffsUpdate) -> TariffList:
    """Replace all tariffs. Unlocked sessions are repriced in the background, and a logbook event follows."""
    user = get_current_user()
    replace_tariffs(user, body)
    return build_tariff_list(user)
