"""Routes on the roads around Leipzig. roads.json carries their credit and license."""

import json
from pathlib import Path

from dev.simulator.routes import Position

ROUTES: dict[tuple[str, str], list[Position]] = {
    (route["origin"], route["destination"]): [(lat, lon) for lat, lon in route["positions"]]
    for route in json.loads(Path(__file__).with_name("roads.json").read_text())["routes"]
}
HOME_POSITION, WORK_POSITION = ROUTES["Home", "Work"][0], ROUTES["Home", "Work"][-1]
