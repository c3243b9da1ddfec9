from datetime import datetime
from uuid import UUID

from pydantic import Field

from jualan.schemas import Name, Schema
from jualan.website.models import DeliveryFailureReason, WebsitePlatform


class WebsiteKey(Schema):
    key: str


class WebhookSecret(Schema):
    secret: Name


class WebsiteConnectionPublic(Schema):
    platform: WebsitePlatform
    webhook_url: str
    connected_at: datetime | None = Field(None, description="Null while not connected.")
    last_delivery_at: datetime | None = None
    signature_failed_at: datetime | None = Field(
        None, description="Set while the latest delivery had a wrong signature."
    )


class DeliveryFailure(Schema):
    id: UUID
    platform: WebsitePlatform
    received_at: datetime
    external_ref: str | None
    reason: DeliveryFailureReason
    detail: str = Field(
        description="The currency code for `unsupported_currency`; otherwise technical English."
    )


class WebsiteChannel(Schema):
    connections: list[WebsiteConnectionPublic] = Field(description="One for each platform.")
    failures: list[DeliveryFailure] = Field(description="Newest first.")
