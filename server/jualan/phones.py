import re

import phonenumbers

from jualan.money import Country

PHONE_CHARACTERS = re.compile(r"[0-9\s()+.\-\u2010-\u2015\u202a-\u202e]*")
INTERNATIONAL_PREFIX = re.compile(r"^(?:\+|00)(?:600?|65|673)")
# Without "+", only the length tells a country code from a local number such as 6512 3456.
BARE_COUNTRY_CODE = re.compile(r"^(?:60(?=\d{8})0?|65(?=\d{8}$)|673(?=\d{7}$))")
TRUNK_PREFIX = re.compile(r"^0")


def get_national_digits(phone: str) -> str:
    """Return the digits of `phone` without its country code or trunk 0."""
    compact_phone = re.sub(r"[^0-9+]", "", phone)
    for prefix in (INTERNATIONAL_PREFIX, BARE_COUNTRY_CODE, TRUNK_PREFIX):
        if prefix.match(compact_phone):
            return prefix.sub("", compact_phone).replace("+", "")
    return compact_phone.replace("+", "")


def get_phone_query_digits(query: str) -> str:
    """Return the digits that `query` searches for, or "" if it is not a phone number."""
    return get_national_digits(query) if PHONE_CHARACTERS.fullmatch(query) else ""


def format_e164(phone: str, country: Country) -> str | None:
    """Return `phone` in E.164 form, or None if it is not a possible number."""
    # Of the three countries only Malaysia has a trunk 0, whatever the order's country is.
    region = "MY" if phone.lstrip("( ").startswith("0") else country
    try:
        number = phonenumbers.parse(phone, region)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_possible_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
