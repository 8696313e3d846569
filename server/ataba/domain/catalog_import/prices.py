"""Parses prices as people type them, and refuses those that can be read in two ways."""

import re
from collections.abc import Iterable
from decimal import Decimal

from ataba.domain.catalog_import.enums import ImportField, RefusalCause
from ataba.domain.catalog_import.errors import RowError
from ataba.domain.catalog_import.text import fold_text
from ataba.domain.money import MAX_AMOUNT, get_minor_unit, round_money
from ataba.domain.text import normalize_digits

# Folded spellings that may stand beside an amount, besides the ISO code.
CURRENCY_MARKS = {
    "AED": ["dhs", "د.ا", "درهم"],
    "BHD": ["bd", "د.ب", "دينار"],
    "EGP": ["le", "l.e", "e£", "ج.م", "جنيه", "جم", "ج"],
    "JOD": ["jd", "د.ا", "دينار"],
    "KWD": ["kd", "k.d", "د.ك", "دينار"],
    "OMR": ["ro", "ر.ع", "ريال"],
    "QAR": ["qr", "ر.ق", "ريال"],
    "SAR": ["sr", "ر.س", "ريال"],
}
ARABIC_THOUSANDS_SEPARATOR = "٬"

PLAIN_PATTERN = re.compile(r"(?P<integer>[0-9]*)(?:(?P<separator>[.,])(?P<fraction>[0-9]+))?")
GROUPED_PATTERN = re.compile(
    r"(?P<integer>[1-9][0-9]{0,2}(?P<group>[., ])[0-9]{3}(?:(?P=group)[0-9]{3})*)"
    r"(?:(?!(?P=group))(?P<separator>[.,])(?P<fraction>[0-9]+))?"
)
# "1.250" and "1,250" are each either one and a quarter or 1250.
AMBIGUOUS_PATTERN = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
SEVERAL_PRICES_PATTERN = re.compile(r"[0-9] ?[/|\\\-–] ?[0-9]")
NON_DIGIT_PATTERN = re.compile(r"[^0-9]")


class PriceParser:
    """Parses the cells of one price column, `column_texts`, as amounts in `currency`."""

    def __init__(self, currency: str, column_texts: Iterable[str]) -> None:
        self.currency = currency
        marks = "|".join(map(re.escape, [currency.lower(), *CURRENCY_MARKS.get(currency, [])]))
        # A leading mark stays before a point, because "L.E.50" is either 50 or 0.50.
        self.mark_pattern = re.compile(rf"^(?:{marks})(?:\.? |(?=[0-9]))| ?(?:{marks})\.?$")
        self.decimal_separator = self._find_decimal_separator(column_texts)

    def parse_price(self, text: str) -> Decimal:
        number_text = self._normalize_text(text)
        if not number_text:
            raise RowError(RefusalCause.MISSING_PRICE, ImportField.PRICE)
        if SEVERAL_PRICES_PATTERN.search(number_text):
            raise RowError(RefusalCause.SEVERAL_PRICES, ImportField.PRICE)
        match = _match_number(number_text)
        if match is None:
            raise RowError(RefusalCause.INVALID_PRICE, ImportField.PRICE)
        if AMBIGUOUS_PATTERN.fullmatch(number_text) and not self._has_three_decimals(match["separator"]):
            raise RowError(RefusalCause.AMBIGUOUS_PRICE, ImportField.PRICE)

        price = Decimal(f"{NON_DIGIT_PATTERN.sub('', match['integer'])}.{match['fraction'] or 0}")
        if price > MAX_AMOUNT:
            raise RowError(RefusalCause.INVALID_PRICE, ImportField.PRICE)
        if price != round_money(price, self.currency):
            raise RowError(RefusalCause.TOO_MANY_DECIMALS, ImportField.PRICE)
        return price

    def _normalize_text(self, text: str) -> str:
        folded_text = normalize_digits(fold_text(text)).replace(ARABIC_THOUSANDS_SEPARATOR, " ")
        return self.mark_pattern.sub("", folded_text)

    def _has_three_decimals(self, separator: str) -> bool:
        return get_minor_unit(self.currency) == Decimal("0.001") and separator == self.decimal_separator

    def _find_decimal_separator(self, column_texts: Iterable[str]) -> str | None:
        """Return the separator of the unambiguous prices: a point by default, None if they differ."""
        texts = map(self._normalize_text, column_texts)
        matches = [_match_number(text) for text in texts if not AMBIGUOUS_PATTERN.fullmatch(text)]
        separators = {match["separator"] for match in matches if match and match["separator"]} or {"."}
        return separators.pop() if len(separators) == 1 else None


def _match_number(text: str) -> re.Match[str] | None:
    return PLAIN_PATTERN.fullmatch(text) or GROUPED_PATTERN.fullmatch(text)
