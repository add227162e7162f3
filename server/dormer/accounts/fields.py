"""Account fields, normalised from the forms in which people type them."""

import re
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

CODE_LENGTH = 6


def normalize_phone(value: str) -> str:
    """Return E.164. A number without a country code is a US number."""
    error = PydanticCustomError("invalid_phone", "Expected a phone number with its area code")
    try:
        number = phonenumbers.parse(value, "US")
    except phonenumbers.NumberParseException:
        raise error from None
    possibility = phonenumbers.is_possible_number_with_reason(number)
    if possibility != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "{cause}", {"cause": str(error)}) from None


def normalize_code(value: str) -> str:
    digits = re.sub(r"[\s-]", "", value)
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", digits):
        raise PydanticCustomError("invalid_code_format", "Expected a code of 6 digits")
    return digits


_list_time_zones = cache(available_timezones)


def validate_time_zone(value: str) -> str:
    if value not in _list_time_zones():
        raise PydanticCustomError("invalid_time_zone", "Expected an IANA time zone name")
    return value


DisplayName = Annotated[str, StringConstraints(min_length=1, max_length=80)]
Phone = Annotated[str, StringConstraints(max_length=32), AfterValidator(normalize_phone)]
Email = Annotated[str, StringConstraints(max_length=254), AfterValidator(normalize_email)]
Code = Annotated[str, StringConstraints(max_length=16), AfterValidator(normalize_code)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=128)]
NewPassword = Annotated[
    str, StringConstraints(strip_whitespace=False, min_length=8, max_length=128)
]
TimeZone = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_time_zone)]
