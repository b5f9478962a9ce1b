import click
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat, load_pem_public_key
from flask.cli import AppGroup

from joulebook.services import get_settings
from joulebook.tesla.errors import TeslaError
from joulebook.tesla.fleet_api import FleetApi
from joulebook.tesla.oauth import fetch_partner_token

tesla_commands = AppGroup("tesla", help="Manage the Tesla developer application.")


@tesla_commands.command("register")
def register_partner() -> None:
    """Register TESLA_DOMAIN in every region and verify the public key that Tesla has stored."""
    settings = get_settings().tesla
    public_key = load_pem_public_key(settings.public_key_pem.encode())
    expected_key_hex = public_key.public_bytes(Encoding.X962, PublicFormat.UncompressedPoint).hex()
    for region in settings.region_urls:
        try:
            api = FleetApi(settings, region, fetch_partner_token(settings, region))
            api.register_partner()
            registered_key_hex = api.fetch_partner_public_key()
        except TeslaError as error:
            raise click.ClickException(f"Registration in region {region} failed: {error}") from error
        if registered_key_hex.lower() != expected_key_hex:
            raise click.ClickException(f"The key registered in region {region} is not TESLA_PUBLIC_KEY_PEM")
        click.echo(f"Registered {settings.domain} in region {region}")
