"""Re-encodes an uploaded photo as an upright JPEG without metadata."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from apps.core.errors import InvalidFieldError, LimitExceededError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_MEGAPIXELS = 50
MAX_OUTPUT_SIZE = (1280, 1280)
JPEG_QUALITY = 85

PIXEL_LIMIT_MESSAGE = f"A photo can have at most {MAX_MEGAPIXELS} megapixels."


def normalize_photo(file: IO[bytes]) -> bytes:
    try:
        photo = _decode_photo(file)
    except Image.DecompressionBombError:
        raise LimitExceededError(PIXEL_LIMIT_MESSAGE) from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidFieldError("file", "That file isn't a picture we can read. Choose a JPEG or PNG photo.") from None
    # A new image carries over no EXIF, XMP or comment, and gives transparent areas a white background.
    output_image = Image.new("RGB", photo.size, "white")
    output_image.paste(photo, mask=photo)
    output = BytesIO()
    output_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_photo(file: IO[bytes]) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as photo:
        # open() reads only the header, so an oversized photo is refused before it is decoded.
        if photo.width * photo.height > MAX_MEGAPIXELS * 1_000_000:
            raise LimitExceededError(PIXEL_LIMIT_MESSAGE)
        photo.thumbnail(MAX_OUTPUT_SIZE)
        return ImageOps.exif_transpose(photo).convert("RGBA")
