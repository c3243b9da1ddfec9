from uuid import UUID

from sqlmodel import Session, select

from jualan.auth.models import User
from jualan.businesses.models import Business, Member
from jualan.businesses.schemas import BusinessCreate, BusinessUpdate
from jualan.businesses.transaction import BusinessTransaction
from jualan.errors import ApiError, InvalidFieldError
from jualan.periods import get_current_time

CLEARABLE_FIELDS = {"phone", "address"}


class AlreadyMemberError(ApiError):
    status_code = 409
    code = "already_member"


def lock_membership(session: Session, user_id: UUID) -> Member | None:
    """Return the user's membership and lock the user, so that two requests cannot both add one."""
    session.get(User, user_id, with_for_update=True)
    return session.exec(select(Member).where(Member.user_id == user_id)).first()


def create_business(session: Session, user_id: UUID, request: BusinessCreate) -> Business:
    member = lock_membership(session, user_id)
    if member and member.business_id == request.id:
        return session.get_one(Business, request.id)
    if member:
        raise AlreadyMemberError("The user is already a member of a business.")
    if session.get(Business, request.id):
        raise InvalidFieldError("id", "must be a new random UUID")

    now = get_current_time()
    business = Business(**request.model_dump(), created_at=now)
    session.add(business)
    session.flush()
    session.add(Member(business_id=business.id, user_id=user_id, role="owner", created_at=now))
    return business


def update_business(transaction: BusinessTransaction, request: BusinessUpdate) -> None:
    for field_name, value in request.model_dump(exclude_unset=True).items():
        if value is not None or field_name in CLEARABLE_FIELDS:
            setattr(transaction.business, field_name, value)
    transaction.add_event("business.updated", transaction.business.id)


def set_payment_qr(transaction: BusinessTransaction, image_url: str | None) -> str | None:
    """Set the payment QR's address and return the previous one."""
    previous_url = transaction.business.payment_qr_url
    transaction.business.payment_qr_url = image_url
    transaction.add_event("business.updated", transaction.business.id)
    return previous_url
