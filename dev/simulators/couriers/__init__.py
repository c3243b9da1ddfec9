"""A simulator of the J&T, Ninja Van, SPX and DHL tracking APIs."""

from .app import create_app, get_environment
from .state import CREDENTIALS

__all__ = ["CREDENTIALS", "create_app", "get_environment"]
