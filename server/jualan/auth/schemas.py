from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from jualan.auth.models import DEFAULT_LANGUAGE, Language
from jualan.businesses.schemas import BusinessPublic, MemberPublic
from jualan.schemas import CleanText, Name, Schema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

Email = Annotated[EmailStr, CleanText, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]


class SignInRequest(Schema):
    email: Email
    password: Password


class SignUpRequest(Schema):
    name: Name
    email: Email
    password: NewPassword
    language: Language = DEFAULT_LANGUAGE


class UserPublic(Schema):
    id: UUID
    name: str
    email: str
    language: Language


class Profile(Schema):
    """The signed-in user. `member` and `business` are null until they create or join a business."""

    user: UserPublic
    member: MemberPublic | None
    business: BusinessPublic | None


class SessionPublic(Profile):
    token: str
