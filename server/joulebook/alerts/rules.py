from joulebook.accounts.models import User
from joulebook.alerts.deferral import update_deferred_alerts
from joulebook.alerts.schemas import AlertRules, QuietHours
from joulebook.database import db
from joulebook.telemetry.scheduling import request_processing


def build_alert_rules(user: User) -> AlertRules:
    return AlertRules(
        disabled_categories=user.disabled_alert_categories,
        muted_types=user.muted_alert_types,
        low_soc_pct=user.low_soc_pct,
        low_tire_bar=user.low_tire_bar,
        quiet_hours=QuietHours(start=user.quiet_start, end=user.quiet_end) if user.quiet_start else None,
        is_email_enabled=user.is_alert_email_enabled,
    )


def save_alert_rules(user: User, rules: AlertRules) -> None:
    user.disabled_alert_categories = sorted(set(rules.disabled_categories))
    user.muted_alert_types = sorted(set(rules.muted_types))
    user.low_soc_pct = rules.low_soc_pct
    user.low_tire_bar = rules.low_tire_bar
    user.quiet_start = rules.quiet_hours.start if rules.quiet_hours else None
    user.quiet_end = rules.quiet_hours.end if rules.quiet_hours else None
    user.is_alert_email_enabled = rules.is_email_enabled
    update_deferred_alerts(user)
    request_processing(user.id)
    db.session.commit()
