from typing import Literal, Self

from pydantic import EmailStr, SecretStr, model_validator

from jualan.config import EnvironmentSettings


class MailSettings(EnvironmentSettings):
    mail_server: str | None = None
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None
    mail_from_name: str = "Jualan"

    @model_validator(mode="after")
    def validate_sender(self) -> Self:
        if self.mail_server and not self.mail_from:
            raise ValueError("MAIL_FROM is required when MAIL_SERVER is set")
        return self
