"""Every rate limit.

Limits per address are high, because a mobile carrier puts many users behind one address. The strict
limits include the address or the signed-in user, so that a third party cannot exhaust them.
"""

from dataclasses import dataclass
from datetime import timedelta

from jualan.encryption import hash_secret


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta

    def build_bucket(self, *subjects: object) -> "Bucket":
        return Bucket(self, hash_secret("\n".join([self.name, *map(str, subjects)])))


@dataclass(frozen=True)
class Bucket:
    """A rate limit applied to one subject, such as an email or an address."""

    limit: RateLimit
    key: str


SHORT_WINDOW = timedelta(minutes=5)

FAILURES_PER_ADDRESS = RateLimit("failures_per_address", 300, SHORT_WINDOW)
SIGN_UPS_PER_ADDRESS = RateLimit("sign_ups_per_address", 1000, SHORT_WINDOW)
SIGN_IN_FAILURES_PER_CLIENT = RateLimit("sign_in_failures_per_client", 10, SHORT_WINDOW)
SIGN_IN_FAILURES_PER_EMAIL = RateLimit("sign_in_failures_per_email", 50, SHORT_WINDOW)
PASSWORD_FAILURES_PER_SESSION = RateLimit("password_failures_per_session", 10, SHORT_WINDOW)
RESET_FAILURES_PER_CLIENT = RateLimit("reset_failures_per_client", 10, SHORT_WINDOW)
RESET_REQUESTS_PER_ADDRESS = RateLimit("reset_requests_per_address", 100, SHORT_WINDOW)
# The window is shorter than a reset code's lifetime, so a refused user already has a valid code.
RESET_REQUESTS_PER_EMAIL = RateLimit("reset_requests_per_email", 5, timedelta(minutes=15))
INVITE_FAILURES_PER_USER = RateLimit("invite_failures_per_user", 10, SHORT_WINDOW)
INVITE_MAILS_PER_BUSINESS = RateLimit("invite_mails_per_business", 20, timedelta(hours=1))
