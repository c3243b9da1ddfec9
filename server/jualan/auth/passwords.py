from passlib.context import CryptContext

# bcrypt reads only 72 bytes; bcrypt_sha256 hashes the password first, so none of it is ignored.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None takes as long, to hide unknown emails."""
    return password_context.verify(password, password_hash)
