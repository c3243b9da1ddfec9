from datetime import datetime
from uuid import UUID

from jualan.businesses.transaction import BusinessTransaction
from jualan.media.storage import StoredPhoto
from jualan.orders.records import load_order, stamp_order
from jualan.periods import clamp_client_time
from jualan.proofs.models import DeliveryProof


def add_proof(
    transaction: BusinessTransaction,
    order_id: UUID,
    proof_id: UUID,
    taken_at: datetime,
    photo: StoredPhoto,
) -> DeliveryProof:
    """Attach `photo` to the order. A repeat of `proof_id` returns the first proof."""
    order = load_order(transaction, order_id).order
    if proof := transaction.session.get(DeliveryProof, (order.business_id, order_id, proof_id)):
        return proof
    proof = DeliveryProof(
        business_id=order.business_id,
        order_id=order_id,
        id=proof_id,
        photo_url=photo.url,
        thumbnail_url=photo.thumbnail_url,
        taken_at=clamp_client_time(taken_at, transaction.now),
        by_user_id=transaction.actor.user_id,
        by_name=transaction.actor.name,
    )
    transaction.session.add(proof)
    stamp_order(transaction, order)
    transaction.add_event("order.updated", order_id)
    return proof


def delete_proof(transaction: BusinessTransaction, order_id: UUID, proof_id: UUID) -> list[str]:
    """Delete the proof, if the order has it, and return the addresses of its files."""
    order = load_order(transaction, order_id).order
    proof = transaction.session.get(DeliveryProof, (order.business_id, order_id, proof_id))
    if proof is None:
        return []
    proof.is_deleted = True
    stamp_order(transaction, order)
    transaction.add_event("order.updated", order_id)
    return [proof.photo_url, proof.thumbnail_url]
