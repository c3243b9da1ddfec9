import shutil
from contextlib import suppress
from http import HTTPStatus

from fastapi import APIRouter

from jualan.account import deletion, passwords
from jualan.account.schemas import (
    AccountUpdate,
    ChangePasswordRequest,
    DeleteAccountRequest,
    DeletionSummary,
    ForgotPasswordRequest,
    ResetPasswordRequest,
)
from jualan.auth.dependencies import Caller, CurrentUser, MemberCaller
from jualan.auth.models import User
from jualan.auth.passwords import hash_password, verify_password
from jualan.auth.schemas import SessionPublic, UserPublic
from jualan.auth.service import load_user
from jualan.database import begin_transaction, open_read_session
from jualan.media.storage import get_media_directory
from jualan.rate_limits import limits
from jualan.rate_limits.dependencies import ClientAddress
from jualan.rate_limits.service import count_attempt, limit_failures
from jualan.sync.events import publish_access_change

router = APIRouter(tags=["account"])


@router.post("/auth/forgot-password", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(request: ForgotPasswordRequest, address: ClientAddress) -> None:
    """Mail a reset code. The response is the same whether or not the email has an account."""
    with begin_transaction() as session:
        count_attempt(
            session,
            limits.RESET_REQUESTS_PER_ADDRESS.build_bucket(address),
            limits.RESET_REQUESTS_PER_EMAIL.build_bucket(request.email),
        )
        passwords.create_reset_code(session, request)


@router.post("/auth/reset-password")
def reset_password(request: ResetPasswordRequest, address: ClientAddress) -> SessionPublic:
    """Set a new password, end every session of the user and start a new one."""
    with limit_failures(
        limits.FAILURES_PER_ADDRESS.build_bucket(address),
        limits.RESET_FAILURES_PER_CLIENT.build_bucket(request.email, address),
    ):
        password_hash = hash_password(request.new_password)
        with begin_transaction() as session:
            new_session = passwords.reset_password(session, request, password_hash)
    if new_session.member:
        publish_access_change(new_session.member.business_id, new_session.user.id)
    return new_session


@router.patch("/account")
def update_account(caller: CurrentUser, request: AccountUpdate) -> UserPublic:
    with begin_transaction() as session:
        user = load_user(session, caller.user_id, for_update=True)
        user.sqlmodel_update(request.model_dump(exclude_none=True))
    return UserPublic.model_validate(user)


@router.post("/account/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(caller: CurrentUser, request: ChangePasswordRequest) -> None:
    """Set a new password and end the user's other sessions."""
    verified_user = verify_current_password(caller, request.current_password)
    password_hash = hash_password(request.new_password)
    with begin_transaction() as session:
        user = passwords.lock_verified_user(session, verified_user)
        passwords.set_password(session, user, password_hash, caller.session_id)
    publish_access_change(caller.business_id, caller.user_id)


@router.get("/account/deletion")
def get_deletion_summary(caller: CurrentUser) -> DeletionSummary:
    if not isinstance(caller, MemberCaller) or caller.role != "owner":
        return DeletionSummary(business=None)
    with open_read_session() as session:
        return DeletionSummary(business=deletion.summarize_business(session, caller.business_id))


@router.post("/account/deletion", status_code=HTTPStatus.NO_CONTENT)
def delete_account(caller: CurrentUser, request: DeleteAccountRequest) -> None:
    """Delete the account and, for an owner, the business with all its data and media."""
    verified_user = verify_current_password(caller, request.password)
    with begin_transaction() as session:
        user = passwords.lock_verified_user(session, verified_user)
        business = deletion.delete_user(session, user.id)
    if business is None:
        publish_access_change(caller.business_id, caller.user_id)
        return
    for user_id in business.user_ids:
        publish_access_change(business.id, user_id)
    with suppress(FileNotFoundError):
        shutil.rmtree(get_media_directory(business.id))


def verify_current_password(caller: Caller, password: str) -> User:
    with limit_failures(limits.PASSWORD_FAILURES_PER_SESSION.build_bucket(caller.session_id)):
        with open_read_session() as session:
            user = load_user(session, caller.user_id)
        if not verify_password(password, user.password_hash):
            raise passwords.WrongPasswordError
    return user
