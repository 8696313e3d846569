"""Turns an uploaded image into the files that are served."""

from enum import StrEnum, auto
from io import BytesIO
from uuid import UUID

from PIL import Image, ImageOps

from ataba.domain.errors import ReasonCode, RefusalError

MAX_PHOTO_MEGABYTES = 15
MAX_PHOTO_MEGAPIXELS = 50
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
PHOTO_MEDIA_TYPE = "image/webp"
WEBP_QUALITY = 80


class PhotoSize(StrEnum):
    DETAIL = auto()
    LIST = auto()


# Largest first, because each size is scaled from the previous one.
MAX_SIDE_PIXELS = {PhotoSize.DETAIL: 1400, PhotoSize.LIST: 640}


def build_photo_file_name(photo_id: UUID, size: PhotoSize) -> str:
    return f"{photo_id}-{size}.webp"


def render_photo_sizes(content: bytes) -> dict[PhotoSize, bytes]:
    """Return the image in `content` as WebP in every size, upright and without metadata."""
    image = _decode_image(content)
    files = {}
    for size, max_side in MAX_SIDE_PIXELS.items():
        image = _shrink_image(image, max_side)
        output = BytesIO()
        image.save(output, "WEBP", quality=WEBP_QUALITY)
        files[size] = output.getvalue()
    return files


def _shrink_image(image: Image.Image, max_side: int) -> Image.Image:
    """Unlike Image.thumbnail, this keeps the short side of a very narrow image at one pixel."""
    scale = min(1, max_side / max(image.size))
    width, height = (max(1, round(side * scale)) for side in image.size)
    return image.resize((width, height), reducing_gap=2)


def _decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError
            # Lets the JPEG decoder skip the resolution that no size needs.
            image.draft(None, (MAX_SIDE_PIXELS[PhotoSize.DETAIL],) * 2)
            ImageOps.exif_transpose(image, in_place=True)
            return image.convert("RGBA" if image.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise RefusalError(
            ReasonCode.PHOTO_TOO_LARGE, f"file must have at most {MAX_PHOTO_MEGAPIXELS} megapixels"
        ) from error
    # Pillow has no exception base class: damaged metadata raises struct.error, TypeError and others.
    except Exception as error:
        raise RefusalError(
            ReasonCode.PHOTO_UNREADABLE, f"file must be a complete image in one of {ACCEPTED_FORMATS}"
        ) from error
