"""Renders the seed's pictures and stores them through the photo pipeline."""

import json
import subprocess
import zlib
from collections.abc import Collection
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

from ataba.services.photos.uploads import store_photo
from dev.databases import SERVER_DIRECTORY
from dev.seed.data_files import Record
from dev.settings import STATE_DIRECTORY

RENDER_SCRIPT = SERVER_DIRECTORY.parent / "dev" / "scripts" / "renderSeedPictures.mjs"
OUTPUT_DIRECTORY = STATE_DIRECTORY / "seed_pictures"
ITEM_COLORS = ["orange", "green", "red", "yellow", "purple", "teal"]


class Picture(NamedTuple):
    color: str
    icons: tuple[str, ...]

    @property
    def path(self) -> Path:
        return OUTPUT_DIRECTORY / f"{self.color}_{'_'.join(self.icons)}.png"


def get_cover_picture(store_record: Record) -> Picture:
    return Picture(store_record["cover"]["color"], tuple(store_record["cover"]["icons"]))


def get_item_picture(item_record: Record) -> Picture:
    icon = item_record["icon"]
    return Picture(ITEM_COLORS[zlib.crc32(icon.encode()) % len(ITEM_COLORS)], (icon,))


def store_pictures(store_records: Collection[Record], uploader_id: UUID) -> dict[Picture, UUID]:
    """Return the photo id of every cover and item picture of `store_records`."""
    pictures = {get_cover_picture(record) for record in store_records} | {
        get_item_picture(item)
        for record in store_records
        for section in record["sections"]
        for item in section["items"]
    }
    _render_pictures([picture for picture in pictures if not picture.path.exists()])
    return {picture: store_photo(uploader_id, picture.path.read_bytes()).id for picture in pictures}


def _render_pictures(pictures: list[Picture]) -> None:
    OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
    script_input = json.dumps([{"path": str(picture.path), **picture._asdict()} for picture in pictures])
    subprocess.run(["node", RENDER_SCRIPT], input=script_input, text=True, check=True)
