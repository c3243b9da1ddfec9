from jualan.auth.codes import TypedCode
from jualan.auth.models import Language
from jualan.auth.schemas import Email, NewPassword, Password
from jualan.schemas import Name, Schema


class AccountUpdate(Schema):
    """An omitted or null field keeps its value."""

    name: Name | None = None
    language: Language | None = None


class ForgotPasswordRequest(Schema):
    """`language` applies to this mail only, and defaults to the user's."""

    email: Email
    language: Language | None = None


class ResetPasswordRequest(Schema):
    email: Email
    code: TypedCode
    new_password: NewPassword


class ChangePasswordRequest(Schema):
    current_password: Password
    new_password: NewPassword


class DeleteAccountRequest(Schema):
    password: Password


class BusinessDeletionSummary(Schema):
    name: str
    order_count: int
    product_count: int
    proof_count: int
    staff_count: int


class DeletionSummary(Schema):
    """What is deleted with the account. `business` is null unless the user owns one."""

    business: BusinessDeletionSummary | None
