"""Single-use codes that a person types: invites and password resets."""

import re
import secrets
import unicodedata
from typing import Annotated

from pydantic import AfterValidator

from jualan.schemas import Code

# Omits 0, O, 1, I and L, which are easily misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def format_code(code: str) -> str:
    return f"{code[: CODE_LENGTH // 2]} {code[CODE_LENGTH // 2 :]}"


def normalize_code(text: str) -> str:
    """Return `text` in upper case, without spaces, dashes or other separators."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text)).upper()


TypedCode = Annotated[Code, AfterValidator(normalize_code)]
