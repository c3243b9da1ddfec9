import hmac


def sign_request(key: str, *parts: str | int) -> str:
    """Sign partner id, path and timestamp, followed in a shop call by access token and shop id."""
    return hmac.digest(key.encode(), "".join(map(str, parts)).encode(), "sha256").hex()


def sign_push(key: str, push_url: str, body: bytes) -> str:
    return hmac.digest(key.encode(), push_url.encode() + b"|" + body, "sha256").hex()
