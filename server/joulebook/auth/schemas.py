from typing import Annotated

from pydantic import BeforeValidator, EmailStr, Field

from joulebook.api.schemas import ApiModel, RequestBody


def normalize_typed_text(value: object) -> object:
    """Remove all whitespace and convert to lower case."""
    return "".join(value.split()).lower() if isinstance(value, str) else value


class CodeRequest(RequestBody):
    email: Annotated[EmailStr, BeforeValidator(normalize_typed_text)]


class CodeResponse(ApiModel):
    expires_in_seconds: int


class SignInRequest(CodeRequest):
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_typed_text)]


class SignInResponse(ApiModel):
    token: str
    is_new_account: bool
