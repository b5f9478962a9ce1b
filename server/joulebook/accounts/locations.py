from joulebook.accounts.models import User
from joulebook.logbook.geo import Position, build_position, is_at_home

HOME_LABEL = "Home"


def resolve_location_label(
    user: User, position: Position | None, located_at_home: bool | None, stored_label: str | None
) -> str | None:
    """Return HOME_LABEL at the user's current home, else stored_label. Without location consent there is no label."""
    if not user.has_location_consent:
        return None
    home = build_position(user.home_lat, user.home_lon)
    return HOME_LABEL if is_at_home(home, position, located_at_home) else stored_label
