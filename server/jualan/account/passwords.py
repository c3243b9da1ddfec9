"""Changing and resetting a password."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select

from jualan.account.models import PasswordReset
from jualan.account.schemas import ForgotPasswordRequest, ResetPasswordRequest
from jualan.auth.codes import format_code, generate_code
from jualan.auth.models import User
from jualan.auth.schemas import SessionPublic
from jualan.auth.service import create_session, find_user, load_user, revoke_user_sessions
from jualan.encryption import hash_secret
from jualan.errors import ApiError
from jualan.mail.messages import render_message
from jualan.mail.service import queue_mail
from jualan.periods import get_current_time

RESET_CODE_LIFETIME = timedelta(minutes=30)
CHANGE_NOTICE_LIFETIME = timedelta(days=3)


class WrongPasswordError(ApiError):
    # Not 401, which tells the app that its session has ended.
    status_code = 422
    code = "wrong_password"

    def __init__(self) -> None:
        super().__init__("The current password is incorrect.")


class InvalidResetCodeError(ApiError):
    status_code = 422
    code = "invalid_reset_code"

    def __init__(self) -> None:
        super().__init__("The reset code is incorrect, expired or already used.")


def create_reset_code(session: Session, request: ForgotPasswordRequest) -> None:
    """Mail a code. Earlier codes stay valid, so a third party's request cannot invalidate one."""
    user = find_user(session, request.email)
    if user is None:
        return
    code = generate_code()
    expires_at = get_current_time() + RESET_CODE_LIFETIME
    session.add(PasswordReset(user_id=user.id, code_hash=hash_secret(code), expires_at=expires_at))
    message = render_message(
        "password_reset",
        request.language or user.language,
        user.email,
        name=user.name,
        code=format_code(code),
        minute_count=RESET_CODE_LIFETIME // timedelta(minutes=1),
    )
    queue_mail(session, user.id, message, expires_at)


def reset_password(
    session: Session, request: ResetPasswordRequest, password_hash: str
) -> SessionPublic:
    user = session.exec(select(User).where(User.email == request.email).with_for_update()).first()
    reset = session.get(PasswordReset, (user.id, hash_secret(request.code))) if user else None
    if user is None or reset is None or reset.expires_at <= get_current_time():
        raise InvalidResetCodeError
    set_password(session, user, password_hash)
    return create_session(session, user.id)


def lock_verified_user(session: Session, verified_user: User) -> User:
    """Lock the user, unless the password has changed since it was verified."""
    user = load_user(session, verified_user.id, for_update=True)
    if user.password_hash != verified_user.password_hash:
        raise WrongPasswordError
    return user


def set_password(
    session: Session, user: User, password_hash: str, retained_session_id: UUID | None = None
) -> None:
    user.password_hash = password_hash
    revoke_user_sessions(session, user.id, retained_session_id)
    session.exec(delete(PasswordReset).where(col(PasswordReset.user_id) == user.id))
    message = render_message("password_changed", user.language, user.email, name=user.name)
    queue_mail(session, user.id, message, get_current_time() + CHANGE_NOTICE_LIFETIME)
