from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat


def test_public_key_is_served_without_sign_in(anonymous_client, settings):
    response = anonymous_client.get("/.well-known/appspecific/com.tesla.3p.public-key.pem")

    assert response.text == settings.tesla.public_key_pem


def test_register_command_registers_every_region(app, tesla):
    with tesla.store.edit_state() as state:
        state.unregistered_regions = {"na", "eu"}

    result = app.test_cli_runner().invoke(args=["tesla", "register"])

    assert (result.exit_code, tesla.store.load_state().unregistered_regions) == (0, set())


def test_register_command_fails_when_tesla_holds_another_key(app, tesla, settings):
    other_key = ec.generate_private_key(ec.SECP256R1()).public_key()
    other_pem = other_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode()
    settings.tesla = settings.tesla.model_copy(update={"public_key_pem": other_pem})

    result = app.test_cli_runner().invoke(args=["tesla", "register"])

    assert result.exit_code == 1
    assert "is not TESLA_PUBLIC_KEY_PEM" in result.output
