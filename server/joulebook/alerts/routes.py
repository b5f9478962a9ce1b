from joulebook.alerts.rules import build_alert_rules, save_alert_rules
from joulebook.alerts.schemas import AlertList, AlertPage, AlertPath, AlertRules
from joulebook.alerts.service import acknowledge_alert, fetch_alert_page, list_pending_alerts
from joulebook.api.blueprints import create_signed_in_blueprint
from joulebook.api.pagination import PageQuery
from joulebook.auth.sessions import get_current_session, get_current_user

# Alerts continue as long as recording does, so their routes need no entitlement.
blueprint = create_signed_in_blueprint("alerts")


@blueprint.get("/alerts", responses={200: AlertPage})
def list_alerts(query: PageQuery) -> AlertPage:
    """List the alerts of all the user's cars, newest first."""
    return fetch_alert_page(get_current_user(), query)


@blueprint.get("/alerts/pending", responses={200: AlertList})
def get_pending_alerts() -> AlertList:
    """List the alerts that this device still has to show or schedule, oldest first."""
    return list_pending_alerts(get_current_session())


@blueprint.put("/alerts/<uuid:alert_id>/acknowledgement", responses={204: None})
def put_acknowledgement(path: AlertPath) -> None:
    """Record that this device has shown or scheduled an alert, which cancels its email."""
    acknowledge_alert(get_current_session(), path.alert_id)


@blueprint.get("/alerts/rules", responses={200: AlertRules})
def get_alert_rules() -> AlertRules:
    """Return the categories, thresholds and quiet hours."""
    return build_alert_rules(get_current_user())


@blueprint.put("/alerts/rules", responses={200: AlertRules})
def put_alert_rules(body: AlertRules) -> AlertRules:
    """Replace the categories, thresholds and quiet hours."""
    user = get_current_user()
    save_alert_rules(user, body)
    return build_alert_rules(user)
