"""Refreshed tokens that PostgreSQL failed to store. They wait in Redis, encrypted, keyed by the spent token."""

import hashlib
from datetime import timedelta
from typing import cast

from pydantic import TypeAdapter

from joulebook.services import build_redis_key, get_services
from joulebook.tesla.encryption import decrypt_token, encrypt_token
from joulebook.tesla.oauth import TokenSet

UNSAVED_TOKENS_LIFETIME = timedelta(days=7)

token_set_adapter = TypeAdapter(TokenSet)


def store_unsaved_tokens(encrypted_spent_token: bytes, tokens: TokenSet) -> None:
    value = encrypt_token(token_set_adapter.dump_json(tokens).decode())
    get_services().redis.set(_build_key(encrypted_spent_token), value, ex=UNSAVED_TOKENS_LIFETIME)


def find_unsaved_tokens(encrypted_spent_token: bytes) -> TokenSet | None:
    value = cast(bytes | None, get_services().redis.get(_build_key(encrypted_spent_token)))
    return token_set_adapter.validate_json(decrypt_token(value)) if value else None


def delete_unsaved_tokens(encrypted_spent_token: bytes) -> None:
    get_services().redis.delete(_build_key(encrypted_spent_token))


def _build_key(encrypted_spent_token: bytes) -> str:
    return build_redis_key(f"tesla_unsaved_tokens:{hashlib.sha256(encrypted_spent_token).hexdigest()}")
