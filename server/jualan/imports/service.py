from dataclasses import dataclass

from sqlmodel import Session, col, select

from jualan.businesses.models import Business
from jualan.businesses.transaction import BusinessTransaction
from jualan.imports.catalogue import load_catalogue, write_changes
from jualan.imports.errors import InvalidRowsError
from jualan.imports.models import ProductImport
from jualan.imports.parsing import ParsedFile
from jualan.imports.planning import Plan, PlanOptions, build_plan
from jualan.imports.problems import ProblemList
from jualan.imports.schemas import ImportCreate, ImportPreview, ImportResult, ImportUpload
from jualan.money import CURRENCY_BY_COUNTRY
from jualan.periods import get_current_time
from jualan.products.models import Product


@dataclass(frozen=True)
class PreparedImport:
    """A plan made without the business lock, from the catalogue as of `revision` or later."""

    parsed_file: ParsedFile
    plan: Plan
    revision: int


def plan_import(
    session: Session, business: Business, parsed_file: ParsedFile, request: ImportUpload
) -> Plan:
    options = PlanOptions(
        requested_currency=request.currency,
        business_currency=CURRENCY_BY_COUNTRY[business.default_country],
        update_stock=request.update_stock,
        now=get_current_time(),
    )
    return build_plan(parsed_file.products, load_catalogue(session, business.id), options)


def preview_import(
    session: Session, business: Business, parsed_file: ParsedFile, request: ImportUpload
) -> ImportPreview:
    plan = plan_import(session, business, parsed_file, request)
    table = parsed_file.table
    return ImportPreview(
        format=table.format,
        row_count=len(table.rows),
        stores=table.stores,
        ignored_columns=table.list_ignored_titles(),
        counts=plan.build_counts(),
        sample_rows=plan.sample_rows,
        error_count=table.errors.count,
        errors=table.errors.sort_by_row(),
        warning_count=table.warnings.count,
        warnings=table.warnings.sort_by_row(),
    )


def require_no_errors(errors: ProblemList) -> None:
    if errors.count:
        first_error = errors.sort_by_row()[0]
        raise InvalidRowsError(
            f"file has {errors.count} error(s), starting with {first_error.code} in row "
            f"{first_error.row}. Nothing was imported; the preview lists them."
        )


def prepare_import(
    session: Session, business: Business, parsed_file: ParsedFile, request: ImportCreate
) -> PreparedImport:
    plan = plan_import(session, business, parsed_file, request)
    return PreparedImport(parsed_file, plan, business.revision)


def is_plan_stale(transaction: BusinessTransaction, prepared: PreparedImport) -> bool:
    changed_ids = select(Product.id).where(
        Product.business_id == transaction.business.id, col(Product.revision) > prepared.revision
    )
    return transaction.session.exec(changed_ids.limit(1)).first() is not None


def apply_import(
    transaction: BusinessTransaction, prepared: PreparedImport, request: ImportCreate
) -> ImportResult:
    session, business = transaction.session, transaction.business
    if record := session.get(ProductImport, (business.id, request.id)):
        return ImportResult.model_validate(record)
    plan, errors = prepared.plan, prepared.parsed_file.table.errors
    # A sale or an edit since the plan was made would otherwise be overwritten.
    if not errors.count and is_plan_stale(transaction, prepared):
        plan = plan_import(session, business, prepared.parsed_file, request)
    require_no_errors(errors)
    write_changes(transaction, plan.changes)
    counts = plan.build_counts()
    session.add(
        ProductImport(
            business_id=business.id,
            id=request.id,
            counts=counts.model_dump(),
            created_at=transaction.now,
        )
    )
    if plan.changes.products:
        transaction.add_event("product.updated", request.id)
    return ImportResult(id=request.id, counts=counts)
