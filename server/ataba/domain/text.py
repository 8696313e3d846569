"""Normalization of typed numbers and contact details, and the choice between translations."""

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from ataba.domain.enums import Language
from ataba.domain.errors import ReasonCode, RefusalError

LATIN_DIGIT_TABLE = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫", "01234567890123456789.")


def normalize_digits(text: str) -> str:
    """Replace Arabic-Indic and Persian digits and the Arabic decimal separator with ASCII."""
    return text.translate(LATIN_DIGIT_TABLE)


def normalize_phone(phone: str, country: str | None) -> str:
    """Return `phone` in E.164. `country` is the ISO 3166 code that a national number belongs to."""
    try:
        number = phonenumbers.parse(phone, country)
    except phonenumbers.NumberParseException as error:
        raise RefusalError(
            ReasonCode.INVALID_PHONE, f"phone cannot be parsed for country={country}"
        ) from error
    if not phonenumbers.is_valid_number(number):
        raise RefusalError(ReasonCode.INVALID_PHONE, f"phone is not a valid number for country={country}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_email(email: str) -> str:
    try:
        return validate_email(email, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise RefusalError(ReasonCode.INVALID_EMAIL, f"email is not valid: {error}") from error


def select_translation(language: Language, text_en: str, text_ar: str) -> str:
    """Return the text in `language`, or the other translation if that one is empty."""
    return (text_ar or text_en) if language is Language.AR else (text_en or text_ar)
