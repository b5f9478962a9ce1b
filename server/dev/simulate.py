"""`npm run simulate`: a command-line client of the control API."""

import json
from dataclasses import dataclass
from typing import Any

import click
import requests

from dev.ports import LOOPBACK_HOST, DevPorts
from dev.settings import TEST_LOGIN_EMAIL
from dev.simulator.alert_scenarios import ALERT_SCENARIOS
from dev.simulator.steps import Step

REQUEST_TIMEOUT_SECONDS = 1800
TRIP_END_MINUTES = 6


def call_control_api(method: str, path: str, **options: Any) -> Any:
    url = f"http://{LOOPBACK_HOST}:{DevPorts().control_port}/dev{path}"
    try:
        response = requests.request(method, url, timeout=REQUEST_TIMEOUT_SECONDS, **options)
    except requests.ConnectionError:
        raise click.ClickException(f"Cannot connect to {url}. Start `npm run dev` first.") from None
    if not response.ok:
        raise click.ClickException(response.json()["message"])
    return response.json() if response.content else None


@dataclass(frozen=True)
class Target:
    email: str
    car_name: str | None
    is_instant: bool

    def run_simulation(self, resource: str, body: dict[str, Any], speedup: float) -> None:
        cars = call_control_api("GET", "/cars", params={"email": self.email})["cars"]
        car = next((car for car in cars if self.car_name in (None, car["name"])), None)
        if car is None:
            raise click.ClickException(f"No car matches; {self.email} has {[car['name'] for car in cars]}")
        body = {**body, "speedup": None if self.is_instant else speedup}
        print_clock(call_control_api("POST", f"/cars/{car['id']}/{resource}", json=body))


def print_clock(clock: dict[str, str]) -> None:
    click.echo(f"Done. The dev clock reads {clock['now']}.")


@click.group()
@click.option("--email", default=TEST_LOGIN_EMAIL, show_default=True)
@click.option("--car", "car_name", help="The car's name. The default is the account's first car.")
@click.option("--instant", "is_instant", is_flag=True, help="Do not pace the records.")
@click.pass_context
def simulate(context: click.Context, email: str, car_name: str | None, is_instant: bool) -> None:
    """Simulate a car on the running dev stack. The dev clock moves with the simulation."""
    context.obj = Target(email, car_name, is_instant)


@simulate.command("drive")
@click.option("--km", type=float, default=12, show_default=True)
@click.option("--outage-seconds", type=float, default=0, help="Lose the records of this many seconds.")
@click.option("--to", "destination", type=(float, float), metavar="LAT LON", help="End the drive here.")
@click.pass_obj
def simulate_drive(target: Target, km: float, outage_seconds: float, destination: tuple[float, float] | None) -> None:
    """Drive, then park until the trip ends."""
    steps: list[Step] = [
        {"step": "drive", "km": km, "outageSeconds": outage_seconds, "to": destination},
        {"step": "park", "minutes": TRIP_END_MINUTES},
    ]
    target.run_simulation("steps", {"steps": steps}, speedup=max(60, km * 5))


@simulate.command("charge")
@click.option("--to-soc", type=int, default=90, show_default=True)
@click.option("--fast", "is_dc", is_flag=True, help="Use a DC fast charger.")
@click.option("--minutes", type=float, help="Return after this time and leave the charge running.")
@click.pass_obj
def simulate_charge(target: Target, to_soc: int, is_dc: bool, minutes: float | None) -> None:
    """Drive home and charge there, or fast-charge where the car is."""
    steps: list[Step] = [] if is_dc else [{"step": "driveHome"}]
    steps.append({"step": "charge", "toSoc": to_soc, "isDc": is_dc, "minutes": minutes})
    target.run_simulation("steps", {"steps": steps}, speedup=90 if is_dc else 400)


@simulate.command("alert")
@click.argument("alert_type", type=click.Choice(list(ALERT_SCENARIOS)))
@click.pass_obj
def simulate_alert(target: Target, alert_type: str) -> None:
    """Cause one type of alert."""
    target.run_simulation("alerts", {"type": alert_type}, speedup=240)


@simulate.command("steps")
@click.argument("steps", type=json.loads)
@click.pass_obj
def simulate_steps(target: Target, steps: list[Step]) -> None:
    """Run a JSON list of steps, such as '[{"step": "unlock"}, {"step": "park", "minutes": 11}]'."""
    target.run_simulation("steps", {"steps": steps}, speedup=120)


@simulate.command("advance")
@click.option("--hours", type=float, default=0)
@click.option("--minutes", type=float, default=0)
def advance_clock(hours: float, minutes: float) -> None:
    """Move the dev clock forward, with every car silent."""
    print_clock(call_control_api("POST", "/clock/advance", json={"hours": hours, "minutes": minutes}))


@simulate.command("history")
@click.argument("email")
@click.option("--days", type=int, default=90, show_default=True)
def create_history(email: str, days: int) -> None:
    """Create an account whose car has a history of daily use."""
    call_control_api("POST", "/users", json={"email": email, "cars": [{"historyDays": days}]})
    click.echo(f"Done. Sign in as {email}.")


@simulate.command("reset")
@click.confirmation_option(prompt="Delete every account in the dev database?")
def reset_data() -> None:
    """Delete all data, reset the clock and create the test login again."""
    call_control_api("DELETE", "/data")


if __name__ == "__main__":
    simulate(prog_name="npm run simulate --")
