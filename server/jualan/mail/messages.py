"""The text of every mail, in English and Bahasa Melayu."""

from typing import Literal

from pydantic import BaseModel

from jualan.auth.models import Language

TemplateName = Literal["invite", "password_reset", "password_changed"]


class Message(BaseModel):
    recipient: str
    subject: str
    body: str


# The first paragraph is the subject.
TEMPLATES: dict[TemplateName, dict[Language, list[str]]] = {
    "invite": {
        "en": [
            "Join {business_name} on Jualan",
            "{inviter_name} has invited you to join {business_name} as staff.",
            "Open the Jualan app, create an account and enter this invite code:",
            "{code}",
            "The code works once and is valid for {day_count} days. "
            "If you were not expecting this invite, you can ignore it.",
        ],
        "ms": [
            "Sertai {business_name} di Jualan",
            "{inviter_name} menjemput anda menyertai {business_name} sebagai kakitangan.",
            "Buka aplikasi Jualan, cipta akaun dan masukkan kod jemputan ini:",
            "{code}",
            "Kod ini hanya boleh digunakan sekali dan sah selama {day_count} hari. "
            "Jika anda tidak menjangkakan jemputan ini, abaikan sahaja.",
        ],
    },
    "password_reset": {
        "en": [
            "Reset your Jualan password",
            "Hi {name},",
            "Enter this code in the Jualan app to choose a new password:",
            "{code}",
            "The code is valid for {minute_count} minutes. Do not share it with anyone. "
            "If you did not ask for it, ignore this email and your password stays the same.",
        ],
        "ms": [
            "Tetapkan semula kata laluan Jualan anda",
            "Hai {name},",
            "Masukkan kod ini dalam aplikasi Jualan untuk memilih kata laluan baharu:",
            "{code}",
            "Kod ini sah selama {minute_count} minit. Jangan kongsikannya dengan sesiapa. "
            "Jika anda tidak memintanya, abaikan e-mel ini dan kata laluan anda tidak berubah.",
        ],
    },
    "password_changed": {
        "en": [
            "Your Jualan password was changed",
            "Hi {name},",
            "Your password was changed and your other phones were signed out.",
            "If this was not you, reset your password now from the Jualan sign-in screen.",
        ],
        "ms": [
            "Kata laluan Jualan anda telah ditukar",
            "Hai {name},",
            "Kata laluan anda telah ditukar dan telefon anda yang lain telah dilog keluar.",
            "Jika ini bukan anda, tetapkan semula kata laluan anda sekarang "
            "dari skrin log masuk Jualan.",
        ],
    },
}


def render_message(
    template_name: TemplateName, language: Language, recipient: str, **values: str | int
) -> Message:
    # A line break in a name would otherwise end the Subject header.
    single_line_values = {name: " ".join(str(value).split()) for name, value in values.items()}
    subject, *paragraphs = (
        paragraph.format_map(single_line_values) for paragraph in TEMPLATES[template_name][language]
    )
    return Message(recipient=recipient, subject=subject, body="\n\n".join(paragraphs) + "\n")
