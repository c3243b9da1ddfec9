from datetime import timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete, select

from jualan.auth.models import DEFAULT_LANGUAGE, AuthSession, Language, User
from jualan.auth.schemas import Profile, SessionPublic
from jualan.auth.tokens import encode_token
from jualan.businesses.models import Business, Member
from jualan.errors import ApiError, UnauthorizedError
from jualan.periods import get_current_time

SESSION_LIFETIME = timedelta(days=365)
MAX_SESSIONS_PER_USER = 50


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("The email or password is incorrect.")


def create_user(
    session: Session,
    name: str,
    email: str,
    password_hash: str,
    language: Language = DEFAULT_LANGUAGE,
) -> User:
    user = User(
        name=name,
        email=email,
        password_hash=password_hash,
        language=language,
        created_at=get_current_time(),
    )
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise EmailTakenError("An account with this email already exists.") from error
    return user


def find_user(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email)).first()


def load_user(session: Session, user_id: UUID, *, for_update: bool = False) -> User:
    user = session.get(User, user_id, with_for_update=for_update or None)
    if user is None:
        raise UnauthorizedError("The account was deleted.")
    return user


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
    revoke_oldest_sessions(session, user_id, retained_count=MAX_SESSIONS_PER_USER - 1)
    session.add(auth_session)
    return SessionPublic(token=encode_token(auth_session.id), **dict(get_profile(session, user_id)))


def sign_in_user(session: Session, verified_user: User) -> SessionPublic:
    """Create a session, unless the password has changed since it was verified."""
    user = session.get(User, verified_user.id, with_for_update=True)
    if user is None or user.password_hash != verified_user.password_hash:
        raise InvalidCredentialsError
    return create_session(session, user.id)


def revoke_oldest_sessions(session: Session, user_id: UUID, retained_count: int) -> None:
    oldest_ids = (
        select(AuthSession.id)
        .where(AuthSession.user_id == user_id)
        .order_by(col(AuthSession.created_at).desc())
        .offset(retained_count)
    )
    session.exec(delete(AuthSession).where(col(AuthSession.id).in_(oldest_ids)))


def revoke_user_sessions(
    session: Session, user_id: UUID, retained_session_id: UUID | None = None
) -> None:
    session.exec(
        delete(AuthSession).where(
            col(AuthSession.user_id) == user_id,
            col(AuthSession.id).is_distinct_from(retained_session_id),
        )
    )


def revoke_session(session: Session, session_id: UUID) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))
