import re

import pytest

from joulebook.tesla.fleet_api import FleetApi

VIN = "5YJ3E1EB5NF000001"


def test_no_flow_calls_a_path_that_reaches_a_car(app, client, tesla):
    app.test_cli_runner().invoke(args=["tesla", "register"])
    car, unpaired_car = tesla.link_car(client), tesla.link_car(client, "Atlas")
    client.get(f"/cars/{car['id']}/snapshot")
    client.post(f"/cars/{unpaired_car['id']}/link-check")
    client.patch("/account", json={"consent": {"location": False}})
    tesla.run_upkeep(hours=9)
    tesla.revoke_grants()
    tesla.run_upkeep(hours=1)
    tesla.authorize(client)
    client.delete(f"/cars/{unpaired_car['id']}")
    tesla.run_upkeep()
    client.delete("/account")
    tesla.run_upkeep()

    endpoints = {re.sub(r"^/(na|eu)|(?<=/)[A-Z0-9]{17}/", "", item.path) for item in tesla.store.list_requests()}
    assert endpoints == {
        "/oauth2/v3/authorize",
        "/oauth2/v3/token",
        "/oauth2/v3/revoke",
        "/api/1/partner_accounts",
        "/api/1/partner_accounts/public_key",
        "/api/1/users/region",
        "/api/1/vehicles",
        "/api/1/vehicles/fleet_status",
        "/api/1/vehicles/fleet_telemetry_config",
        "/proxy/api/1/vehicles/fleet_telemetry_config",
    }


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", f"/api/1/vehicles/{VIN}/wake_up"),
        ("GET", f"/api/1/vehicles/{VIN}/vehicle_data"),
        ("POST", f"/api/1/vehicles/{VIN}/command/door_unlock"),
        ("POST", f"/api/1/vehicles/{VIN}/signed_command"),
        ("GET", f"/api/1/vehicles/{VIN}/vehicle_data?/fleet_telemetry_config"),
    ],
)
def test_client_refuses_a_path_outside_the_allowlist(tesla, settings, method, path):
    with pytest.raises(ValueError, match="not in ALLOWED_REQUESTS"):
        FleetApi(settings.tesla, "eu", "token").send_request(method, path)

    assert tesla.store.list_requests() == []
