"""Protection of secrets at rest, so that a database dump reveals none of them."""

import hmac
from base64 import urlsafe_b64encode
from functools import cache

from cryptography.fernet import Fernet

from jualan.config import get_settings


def derive_key(purpose: str) -> bytes:
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")


@cache
def get_cipher() -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key("encryption")))


def encrypt_secret(secret: str) -> str:
    return get_cipher().encrypt(secret.encode()).decode()


def decrypt_secret(encrypted_secret: str) -> str:
    return get_cipher().decrypt(encrypted_secret).decode()


def hash_secret(secret: str) -> str:
    """Return a keyed digest, for a secret that is only ever compared or looked up."""
    return hmac.digest(derive_key("lookup"), secret.encode(), "sha256").hex()
