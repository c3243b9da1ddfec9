from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.concurrency import run_in_threadpool
from pydantic import AwareDatetime

from jualan.auth.dependencies import CurrentMember, MemberCaller
from jualan.businesses.transaction import begin_business_transaction
from jualan.media.images import read_image
from jualan.media.storage import StoredPhoto, delete_media, store_photo
from jualan.orders.queries import fetch_order_document, get_order
from jualan.orders.schemas import OrderPublic
from jualan.proofs import service
from jualan.proofs.schemas import ProofPublic

router = APIRouter(prefix="/orders/{order_id}/proofs", tags=["proofs"])


class ProofUploadResult(ProofPublic):
    order: OrderPublic


def commit_proof(
    member: MemberCaller, order_id: UUID, proof_id: UUID, taken_at: datetime, photo: StoredPhoto
) -> ProofUploadResult:
    with begin_business_transaction(member.business_id, member.actor) as transaction:
        proof = service.add_proof(transaction, order_id, proof_id, taken_at, photo)
        order = get_order(transaction.session, member.business_id, order_id)
    if proof.photo_url != photo.url:
        delete_media(member.business_id, *photo)
    return ProofUploadResult(order=order, **proof.model_dump())


@router.post("")
async def upload_proof(
    member: CurrentMember,
    order_id: UUID,
    proof_id: Annotated[UUID, Form(alias="id")],
    taken_at: Annotated[AwareDatetime, Form(alias="takenAt")],
    file: UploadFile,
) -> ProofUploadResult:
    # An unknown order is refused before a file is written.
    await fetch_order_document(member.business_id, order_id)
    photo = await store_photo(member.business_id, await run_in_threadpool(read_image, file))
    return await run_in_threadpool(commit_proof, member, order_id, proof_id, taken_at, photo)


@router.delete("/{proof_id}")
def delete_proof(member: CurrentMember, order_id: UUID, proof_id: UUID) -> OrderPublic:
    with begin_business_transaction(member.business_id, member.actor) as transaction:
        urls = service.delete_proof(transaction, order_id, proof_id)
        order = get_order(transaction.session, member.business_id, order_id)
    delete_media(member.business_id, *urls)
    return order
