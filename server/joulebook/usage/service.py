from operator import attrgetter

from sqlalchemy.dialects.postgresql import insert

from joulebook.accounts.models import User
from joulebook.database import db
from joulebook.services import get_now
from joulebook.usage.models import ScreenViewCount
from joulebook.usage.schemas import UsageReport


def record_usage(user: User, report: UsageReport) -> None:
    """Add report to today's totals (UTC). Without usage consent it is discarded."""
    if not user.has_usage_consent:
        return
    day = get_now().date()
    # One lock order for all requests prevents deadlocks.
    for views in sorted(report.screens, key=attrgetter("screen")):
        db.session.execute(
            insert(ScreenViewCount)
            .values(day=day, screen=views.screen, view_count=views.view_count)
            .on_conflict_do_update(
                index_elements=[ScreenViewCount.day, ScreenViewCount.screen],
                set_={"view_count": ScreenViewCount.view_count + views.view_count},
            )
        )
    db.session.commit()
