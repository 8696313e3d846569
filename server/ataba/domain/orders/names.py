def get_first_name(name: str) -> str:
    """Return the part of `name` that is shown to strangers."""
    return next(iter(name.split()), "")
