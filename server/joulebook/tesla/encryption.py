from cryptography.fernet import Fernet, MultiFernet

from joulebook.services import get_settings


def encrypt_token(token: str) -> bytes:
    return _build_cipher().encrypt(token.encode())


def decrypt_token(encrypted_token: bytes) -> str:
    return _build_cipher().decrypt(encrypted_token).decode()


def _build_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key.get_secret_value()) for key in get_settings().tesla.token_keys])
