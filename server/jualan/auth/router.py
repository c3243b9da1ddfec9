from fastapi import APIRouter

from jualan.auth import service
from jualan.auth.dependencies import CurrentUser
from jualan.auth.passwords import hash_password, verify_password
from jualan.auth.schemas import Profile, SessionPublic, SignInRequest, SignUpRequest
from jualan.database import begin_transaction, open_read_session
from jualan.rate_limits import limits
from jualan.rate_limits.dependencies import ClientAddress
from jualan.rate_limits.service import count_attempt, limit_failures
from jualan.sync.events import publish_access_change

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup")
def sign_up(request: SignUpRequest, address: ClientAddress) -> SessionPublic:
    with begin_transaction() as session:
        count_attempt(session, limits.SIGN_UPS_PER_ADDRESS.build_bucket(address))
    with limit_failures(limits.FAILURES_PER_ADDRESS.build_bucket(address)):
        password_hash = hash_password(request.password)
        with begin_transaction() as session:
            user = service.create_user(
                session, request.name, request.email, password_hash, request.language
            )
            return service.create_session(session, user.id)


@router.post("/signin")
def sign_in(request: SignInRequest, address: ClientAddress) -> SessionPublic:
    with limit_failures(
        limits.FAILURES_PER_ADDRESS.build_bucket(address),
        limits.SIGN_IN_FAILURES_PER_CLIENT.build_bucket(request.email, address),
        limits.SIGN_IN_FAILURES_PER_EMAIL.build_bucket(request.email),
    ):
        with open_read_session() as session:
            user = service.find_user(session, request.email)
        # Hashing is slow, so it runs while no connection is held.
        is_valid = verify_password(request.password, user.password_hash if user else None)
        if user is None or not is_valid:
            raise service.InvalidCredentialsError
    with begin_transaction() as session:
        return service.sign_in_user(session, user)


@router.post("/signout", status_code=204)
def sign_out(caller: CurrentUser) -> None:
    with begin_transaction() as session:
        service.revoke_session(session, caller.session_id)
    publish_access_change(caller.business_id, caller.user_id)


@router.post("/signout-everywhere", status_code=204)
def sign_out_everywhere(caller: CurrentUser) -> None:
    with begin_transaction() as session:
        service.revoke_user_sessions(session, caller.user_id)
    publish_access_change(caller.business_id, caller.user_id)


@router.get("/profile")
def get_profile(caller: CurrentUser) -> Profile:
    with open_read_session() as session:
        return service.get_profile(session, caller.user_id)
