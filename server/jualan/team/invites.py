from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, func, select

from jualan.auth.codes import format_code, generate_code
from jualan.auth.models import User
from jualan.auth.service import find_user, load_user
from jualan.businesses.models import Member
from jualan.businesses.service import AlreadyMemberError, lock_membership
from jualan.businesses.transaction import BusinessTransaction
from jualan.encryption import decrypt_secret, encrypt_secret, hash_secret
from jualan.errors import ApiError, NotFoundError
from jualan.mail.messages import render_message
from jualan.mail.service import delete_mail, queue_mail
from jualan.periods import get_current_time
from jualan.rate_limits.limits import INVITE_MAILS_PER_BUSINESS
from jualan.rate_limits.service import count_attempt
from jualan.team.models import Invite
from jualan.team.schemas import InviteCreate, InvitePublic

INVITE_LIFETIME = timedelta(days=7)
MAX_ACTIVE_INVITE_COUNT = 50
MAX_LISTED_INVITE_COUNT = 100


class InviteNotFoundError(NotFoundError):
    code = "invite_not_found"


class InviteUsedError(ApiError):
    status_code = 409
    code = "invite_used"


class InviteExpiredError(ApiError):
    status_code = 410
    code = "invite_expired"


class InviteRevokedError(ApiError):
    status_code = 410
    code = "invite_revoked"


class TooManyInvitesError(ApiError):
    status_code = 409
    code = "too_many_invites"


ERRORS_BY_STATUS = {
    "used": InviteUsedError,
    "expired": InviteExpiredError,
    "revoked": InviteRevokedError,
}


def build_active_condition(now: datetime) -> ColumnElement[bool]:
    return and_(
        col(Invite.used_at).is_(None), col(Invite.revoked_at).is_(None), Invite.expires_at > now
    )


def serialize_invite(invite: Invite, used_by: User | None, now: datetime) -> InvitePublic:
    return InvitePublic(
        **invite.model_dump(),
        code=decrypt_secret(invite.encrypted_code),
        status=invite.get_status(now),
        used_by_name=used_by.name if used_by else None,
    )


def list_invites(session: Session, business_id: UUID) -> list[InvitePublic]:
    """Return active invites, then used and expired ones, each newest first."""
    now = get_current_time()
    rows = session.exec(
        select(Invite, User)
        .outerjoin(User, col(User.id) == Invite.used_by)
        .where(Invite.business_id == business_id, col(Invite.revoked_at).is_(None))
        .order_by(build_active_condition(now).desc(), col(Invite.created_at).desc())
        .limit(MAX_LISTED_INVITE_COUNT)
    )
    return [serialize_invite(invite, used_by, now) for invite, used_by in rows]


def find_invite(transaction: BusinessTransaction, invite_id: UUID) -> Invite | None:
    key = {"business_id": transaction.business.id, "id": invite_id}
    return transaction.session.get(Invite, key)


def find_invite_by_code(session: Session, code: str) -> Invite | None:
    return session.exec(select(Invite).where(Invite.code_hash == hash_secret(code))).first()


def load_invite_by_code(session: Session, code: str) -> Invite:
    invite = find_invite_by_code(session, code)
    if invite is None:
        raise InviteNotFoundError("No invite has this code.")
    return invite


def create_invite(
    transaction: BusinessTransaction, inviter_id: UUID, request: InviteCreate
) -> InvitePublic:
    session, now = transaction.session, transaction.now
    if invite := find_invite(transaction, request.id):
        used_by = session.get(User, invite.used_by) if invite.used_by else None
        return serialize_invite(invite, used_by, now)

    active_count = session.exec(
        select(func.count()).where(
            Invite.business_id == transaction.business.id, build_active_condition(now)
        )
    ).one()
    if active_count >= MAX_ACTIVE_INVITE_COUNT:
        raise TooManyInvitesError(f"At most {MAX_ACTIVE_INVITE_COUNT} invites can be active.")

    while find_invite_by_code(session, code := generate_code()):
        pass
    invite = Invite(
        business_id=transaction.business.id,
        id=request.id,
        code_hash=hash_secret(code),
        encrypted_code=encrypt_secret(code),
        email=request.email,
        created_at=now,
        expires_at=now + INVITE_LIFETIME,
    )
    if request.email:
        invite.mail_id = queue_invite_mail(transaction, inviter_id, request.email, code)
    session.add(invite)
    return serialize_invite(invite, None, now)


def queue_invite_mail(
    transaction: BusinessTransaction, inviter_id: UUID, email: str, code: str
) -> UUID:
    session = transaction.session
    count_attempt(session, INVITE_MAILS_PER_BUSINESS.build_bucket(transaction.business.id))
    inviter = load_user(session, inviter_id)
    message = render_message(
        "invite",
        (find_user(session, email) or inviter).language,
        email,
        inviter_name=inviter.name,
        business_name=transaction.business.name,
        code=format_code(code),
        day_count=INVITE_LIFETIME.days,
    )
    return queue_mail(session, inviter.id, message, transaction.now + INVITE_LIFETIME)


def revoke_invite(transaction: BusinessTransaction, invite_id: UUID) -> None:
    invite = find_invite(transaction, invite_id)
    if invite is None:
        raise NotFoundError(f"Invite {invite_id} does not exist.")
    if invite.used_at:
        raise InviteUsedError("The invite is used. Remove the member instead.")
    invite.revoked_at = invite.revoked_at or transaction.now
    if invite.mail_id:
        delete_mail(transaction.session, invite.mail_id)


def accept_invite(transaction: BusinessTransaction, user_id: UUID, code: str) -> Member:
    """Add the user to the business. The business lock makes the invite single use."""
    session = transaction.session
    invite = load_invite_by_code(session, code)
    member = lock_membership(session, user_id)
    if member and member.business_id == invite.business_id and invite.used_by == user_id:
        return member
    if member:
        raise AlreadyMemberError("The user is already a member of a business.")
    status = invite.get_status(transaction.now)
    if status != "active":
        raise ERRORS_BY_STATUS[status](f"The invite is {status}.")

    invite.used_at = transaction.now
    invite.used_by = user_id
    member = Member(
        business_id=invite.business_id,
        user_id=user_id,
        role=invite.role,
        created_at=transaction.now,
    )
    session.add(member)
    transaction.add_event("business.updated", invite.business_id)
    return member
