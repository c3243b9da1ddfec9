from uuid import UUID

from sqlmodel import Session, col, select

from jualan.auth.dependencies import NoBusinessError
from jualan.auth.models import User
from jualan.auth.service import revoke_user_sessions
from jualan.businesses.models import Member
from jualan.businesses.service import lock_membership
from jualan.businesses.transaction import BusinessTransaction
from jualan.errors import ApiError, NotFoundError
from jualan.team.schemas import MemberSettingsUpdate, TeamMember


class OwnerNotRemovableError(ApiError):
    status_code = 409
    code = "owner_not_removable"


def list_members(session: Session, business_id: UUID) -> list[TeamMember]:
    """Return the members in the order in which they joined, so the owner is first."""
    rows = session.exec(
        select(Member, User)
        .join(User)
        .where(Member.business_id == business_id)
        .order_by(col(Member.created_at))
    )
    return [
        TeamMember(**member.model_dump(), name=user.name, email=user.email) for member, user in rows
    ]


def remove_member(transaction: BusinessTransaction, member_id: UUID) -> None:
    session = transaction.session
    member = session.get(Member, {"business_id": transaction.business.id, "id": member_id})
    if member is None:
        raise NotFoundError(f"Member {member_id} does not exist.")
    if member.role == "owner":
        raise OwnerNotRemovableError("The owner cannot be removed from the business.")
    if lock_membership(session, member.user_id):
        revoke_user_sessions(session, member.user_id)
        session.delete(member)
    transaction.add_event("access.changed", member.user_id)
    transaction.add_event("business.updated", transaction.business.id)


def update_member_settings(
    transaction: BusinessTransaction, user_id: UUID, request: MemberSettingsUpdate
) -> Member:
    member = lock_membership(transaction.session, user_id)
    if member is None:
        raise NoBusinessError("The user is not a member of a business.")
    return member.sqlmodel_update(request.model_dump(exclude_none=True))
