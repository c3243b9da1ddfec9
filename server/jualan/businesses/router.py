from fastapi import APIRouter, UploadFile
from fastapi.concurrency import run_in_threadpool

from jualan.auth.dependencies import CurrentOwner, CurrentUser, MemberCaller
from jualan.businesses import service
from jualan.businesses.schemas import BusinessCreate, BusinessPublic, BusinessUpdate
from jualan.businesses.transaction import begin_business_transaction
from jualan.database import begin_transaction
from jualan.media.images import encode_lossless_image, read_image
from jualan.media.storage import delete_media, store_media

router = APIRouter(tags=["business"])


@router.post("/businesses")
def create_business(caller: CurrentUser, request: BusinessCreate) -> BusinessPublic:
    with begin_transaction() as session:
        business = service.create_business(session, caller.user_id, request)
    return BusinessPublic.model_validate(business)


@router.patch("/business")
def update_business(owner: CurrentOwner, request: BusinessUpdate) -> BusinessPublic:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        service.update_business(transaction, request)
    return BusinessPublic.model_validate(transaction.business)


@router.put("/business/payment-qr")
async def upload_payment_qr(owner: CurrentOwner, file: UploadFile) -> BusinessPublic:
    content = await run_in_threadpool(lambda: encode_lossless_image(read_image(file)))
    image_url = await store_media(owner.business_id, content, "png")
    return await run_in_threadpool(replace_payment_qr, owner, image_url)


@router.delete("/business/payment-qr")
def delete_payment_qr(owner: CurrentOwner) -> BusinessPublic:
    return replace_payment_qr(owner, None)


def replace_payment_qr(owner: MemberCaller, image_url: str | None) -> BusinessPublic:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        previous_url = service.set_payment_qr(transaction, image_url)
    delete_media(owner.business_id, previous_url)
    return BusinessPublic.model_validate(transaction.business)
