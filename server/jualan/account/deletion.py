from dataclasses import dataclass
from uuid import UUID

from sqlmodel import Session, col, delete, func, select

from jualan.account.schemas import BusinessDeletionSummary
from jualan.analytics.models import OrderCounter
from jualan.auth.models import AuthSession, User
from jualan.businesses.models import Business, Member
from jualan.businesses.service import lock_membership
from jualan.products.models import Product
from jualan.proofs.models import DeliveryProof


@dataclass(frozen=True)
class DeletedBusiness:
    id: UUID
    user_ids: list[UUID]


def summarize_business(session: Session, business_id: UUID) -> BusinessDeletionSummary:
    counts = {
        "order_count": select(func.coalesce(func.sum(OrderCounter.order_count), 0)).where(
            OrderCounter.business_id == business_id
        ),
        "product_count": select(func.count()).where(
            Product.business_id == business_id, ~col(Product.is_deleted)
        ),
        "proof_count": select(func.count()).where(DeliveryProof.business_id == business_id),
        "staff_count": select(func.count()).where(
            Member.business_id == business_id, Member.role == "staff"
        ),
    }
    return BusinessDeletionSummary(
        name=session.get_one(Business, business_id).name,
        **{name: session.exec(query).one() for name, query in counts.items()},
    )


def delete_business(session: Session, business_id: UUID) -> DeletedBusiness:
    """Delete the business with all its rows, and end the session of every member."""
    session.get(Business, business_id, with_for_update=True)
    user_ids = session.exec(select(Member.user_id).where(Member.business_id == business_id)).all()
    session.exec(delete(AuthSession).where(col(AuthSession.user_id).in_(user_ids)))
    session.exec(delete(Business).where(col(Business.id) == business_id))
    return DeletedBusiness(business_id, list(user_ids))


def delete_user(session: Session, user_id: UUID) -> DeletedBusiness | None:
    """Delete the user and, if they own one, their business."""
    member = lock_membership(session, user_id)
    deleted_business = None
    if member and member.role == "owner":
        deleted_business = delete_business(session, member.business_id)
    session.exec(delete(User).where(col(User.id) == user_id))
    return deleted_business
