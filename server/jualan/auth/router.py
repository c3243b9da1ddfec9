from fastapi import APIRouter

from jualan.auth import service
from jualan.auth.dependencies import CurrentUser
from jualan.auth.passwords import hash_password, verify_password
from jualan.auth.schemas import Profile, SessionPublic, SignInRequest, SignUpRequest
from jualan.database import begin_transaction, open_read_session
from jualan.sync.events import publish_access_change

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup")
def sign_up(request: SignUpRequest) -> SessionPublic:
    password_hash = hash_password(request.password)
    with begin_transaction() as session:
        user = service.create_user(session, request.name, request.email, password_hash)
        return service.create_session(session, user.id)


@router.post("/signin")
def sign_in(request: SignInRequest) -> SessionPublic:
    with open_read_session() as session:
        user = service.find_user(session, request.email)
    # Hashing is slow, so it runs while no connection is held.
    is_valid = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise service.InvalidCredentialsError("The email or password is incorrect.")
    with begin_transaction() as session:
        return service.create_session(session, user.id)


@router.post("/signout", status_code=204)
def sign_out(caller: CurrentUser) -> None:
    with begin_transaction() as session:
        service.revoke_session(session, caller.session_id)
    publish_access_change(caller.business_id, caller.user_id)


@router.get("/profile")
def get_profile(caller: CurrentUser) -> Profile:
    with open_read_session() as session:
        return service.get_profile(session, caller.user_id)
