from datetime import timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete, select

from jualan.auth.models import AuthSession, User
from jualan.auth.schemas import Profile, SessionPublic
from jualan.auth.tokens import encode_token
from jualan.businesses.models import Business, Member
from jualan.errors import ApiError
from jualan.periods import get_current_time

SESSION_LIFETIME = timedelta(days=365)


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"


def create_user(session: Session, name: str, email: str, password_hash: str) -> User:
    user = User(name=name, email=email, password_hash=password_hash, created_at=get_current_time())
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise EmailTakenError("An account with this email already exists.") from error
    return user


def find_user(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email)).first()


def get_profile(session: Session, user_id: UUID) -> Profile:
    user, member, business = session.exec(
        select(User, Member, Business)
        .outerjoin(Member, col(Member.user_id) == User.id)
        .outerjoin(Business, col(Business.id) == Member.business_id)
        .where(User.id == user_id)
    ).one()
    return Profile.model_validate({"user": user, "member": member, "business": business})


def create_session(session: Session, user_id: UUID) -> SessionPublic:
    now = get_current_time()
    auth_session = AuthSession(user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    return SessionPublic(token=encode_token(auth_session.id), **dict(get_profile(session, user_id)))


def revoke_session(session: Session, session_id: UUID) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))
