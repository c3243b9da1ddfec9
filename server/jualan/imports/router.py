from typing import Annotated

from fastapi import APIRouter, File
from fastapi.responses import StreamingResponse

from jualan.auth.dependencies import CurrentOwner
from jualan.businesses.queries import load_business
from jualan.businesses.transaction import begin_business_transaction
from jualan.database import open_read_session
from jualan.exports.products import TEMPLATE_HEADER
from jualan.exports.responses import CSV_RESPONSES, build_csv_response
from jualan.exports.spreadsheet import Cell, encode_csv
from jualan.imports import service
from jualan.imports.errors import FileTooLargeError
from jualan.imports.parsing import ParsedFile, parse_file
from jualan.imports.schemas import ImportCreate, ImportPreview, ImportResult, ImportUpload
from jualan.imports.table import MAX_FILE_BYTES

TEMPLATE_ROWS: list[list[Cell]] = [
    ["Tote Bag", "Red", "TOTE-RED", None, "25.00", None, 10, 3, "Yes"],
    ["Tote Bag", "Blue", "TOTE-BLUE", None, "27.00", None, 8, 3, "Yes"],
    ["Gift Wrap", None, "WRAP", None, "3.50", None, None, None, "Yes"],
]


router = APIRouter(prefix="/imports/products", tags=["imports"])


def parse_upload(request: ImportUpload) -> ParsedFile:
    if (request.file.size or 0) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"file exceeds {MAX_FILE_BYTES} bytes.")
    return parse_file(request.file.file.read(), request.store)


@router.get("/template", response_class=StreamingResponse, responses=CSV_RESPONSES)
def get_import_template(_: CurrentOwner) -> StreamingResponse:
    chunks = encode_csv(TEMPLATE_HEADER, [TEMPLATE_ROWS])
    return build_csv_response("jualan-product-template.csv", chunks)


@router.post("/preview")
def preview_import(owner: CurrentOwner, request: Annotated[ImportUpload, File()]) -> ImportPreview:
    """Report what importing the file would do. Nothing is saved."""
    parsed_file = parse_upload(request)
    with open_read_session() as session:
        business = load_business(session, owner.business_id)
        return service.preview_import(session, business, parsed_file, request)


@router.post("")
def apply_import(owner: CurrentOwner, request: Annotated[ImportCreate, File()]) -> ImportResult:
    """Import every row or none. A repeat of `id` returns the first result and changes nothing."""
    parsed_file = parse_upload(request)
    with open_read_session() as session:
        business = load_business(session, owner.business_id)
        prepared = service.prepare_import(session, business, parsed_file, request)
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        return service.apply_import(transaction, prepared, request)
