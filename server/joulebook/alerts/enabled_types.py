from joulebook.accounts.models import User
from joulebook.logbook.alert_types import CATEGORY_BY_ALERT_TYPE, DIAGNOSTICS_ALERT_TYPES, AlertType


def get_enabled_alert_types(user: User) -> set[AlertType]:
    return {
        alert_type
        for alert_type, category in CATEGORY_BY_ALERT_TYPE.items()
        if category not in user.disabled_alert_categories
        and alert_type not in user.muted_alert_types
        and (user.has_diagnostics_consent or alert_type not in DIAGNOSTICS_ALERT_TYPES)
    }
