import re
import unicodedata
from functools import lru_cache

from ataba.domain.text import normalize_digits

# Control characters other than tab and line feed, and surrogates, which UTF-8 cannot encode.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff]")
# Maps letter variants that people use interchangeably, and drops tatweel and direction marks.
FOLDING_TABLE = str.maketrans("أإآةى_’", "اااهي '", "\u0640\u200e\u200f\u061c")
# Saving in an encoding that lacks a word's letters turns them into question marks or U+FFFD.
LOST_CHARACTERS_PATTERN = re.compile(r"(?<![^\s\d(])\?\?|\ufffd")
WHOLE_NUMBER_PATTERN = re.compile(r"(?P<integer>[0-9]+(?:[.,\s][0-9]{3})*)(?:[.,]00?)?")


def clean_text(text: str) -> str:
    return CONTROL_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFC", text)).strip()


# Matching folds the names of one row several times in succession.
@lru_cache(maxsize=256)
def fold_text(text: str) -> str:
    """Return the key under which two spellings of a name or keyword are equal."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().translate(FOLDING_TABLE).split())


def fold_sku(sku: str) -> str:
    """Return the key under which "17152" equals what a numeric column makes of it: "17152.0" or "17,152"."""
    match = WHOLE_NUMBER_PATTERN.fullmatch(normalize_digits(sku))
    return "".join(filter(str.isdigit, match["integer"])) if match else sku
