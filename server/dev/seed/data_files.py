import tomllib
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"

Record = dict[str, Any]


def read_data_file(relative_path: str | Path) -> Record:
    return tomllib.loads((DATA_DIRECTORY / relative_path).read_text(encoding="utf-8"))


def read_store_records() -> dict[str, Record]:
    """Return each store by its key, the name of its file. Its `city` is the name of the file's directory."""
    paths = sorted(DATA_DIRECTORY.glob("stores/*/*.toml"))
    return {path.stem: {**read_data_file(path), "city": path.parent.name} for path in paths}
