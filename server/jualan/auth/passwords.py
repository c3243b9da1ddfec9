import logging
import unicodedata

from passlib.context import CryptContext

# passlib logs a traceback as a warning because bcrypt 4.1 moved its version attribute.
logging.getLogger("passlib.handlers.bcrypt").setLevel(logging.ERROR)

# bcrypt reads only 72 bytes; bcrypt_sha256 hashes the password first, so none of it is ignored.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return password_context.hash(normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None takes as long, to hide unknown emails."""
    return password_context.verify(normalize_password(password), password_hash)
