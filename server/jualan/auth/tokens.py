from functools import lru_cache
from uuid import UUID

from jose import JWTError, jwt

from jualan.encryption import derive_key
from jualan.errors import UnauthorizedError

ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 4096


def encode_token(session_id: UUID) -> str:
    return jwt.encode({"sid": str(session_id)}, derive_key("session").hex(), ALGORITHM)


@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def decode_token(token: str) -> UUID:
    """Return the session id in `token`. Expiry and revocation are checked on the session's row."""
    try:
        claims = jwt.decode(token, derive_key("session").hex(), [ALGORITHM])
    except (JWTError, ValueError) as error:
        raise UnauthorizedError("The session token is invalid.") from error
    return UUID(claims["sid"])
