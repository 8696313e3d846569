# These words begin a two-word given name, and are meaningless or insulting on their own.
COMPOUND_NAME_PREFIXES = frozenset({"عبد", "أبو", "ابو", "أم", "ام", "abd", "abu", "umm"})


def get_first_name(name: str) -> str:
    """Return the part of `name` that is shown to strangers."""
    words = name.split()
    word_count = 2 if words and words[0].lower() in COMPOUND_NAME_PREFIXES else 1
    return " ".join(words[:word_count])
