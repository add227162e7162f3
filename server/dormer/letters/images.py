"""Turns an uploaded image into an upright JPEG without metadata, within the size limit."""

import base64
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from dormer.core.errors import InvalidInputError

MAX_BASE64_LENGTH = 700 * 1024
MAX_JPEG_BYTES = MAX_BASE64_LENGTH * 3 // 4
MAX_PIXEL_COUNT = 25_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Longest edge in pixels and JPEG quality, best first. Even noise fits the limit at the last.
ENCODING_STEPS = ((2400, 85), (2400, 70), (2000, 60), (1600, 55), (1200, 50), (900, 40))


def normalize_image(image_data: str) -> bytes:
    """Return the JPEG to store for the base64 text `image_data`, or raise InvalidInputError."""
    image = _decode_image(image_data)
    for max_edge, quality in ENCODING_STEPS:
        image.thumbnail((max_edge, max_edge))
        output = BytesIO()
        image.save(output, "JPEG", quality=quality)
        if output.tell() <= MAX_JPEG_BYTES:
            break
    return output.getvalue()


def _decode_image(image_data: str) -> Image.Image:
    try:
        content = BytesIO(base64.b64decode(image_data, validate=True))
        # `open` reads only the header, so the pixel count is checked before any is decoded.
        with Image.open(content, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            pixels = source.convert("RGBA")
            orientation = source.getexif().get(ExifTags.Base.Orientation)
    except Image.DecompressionBombError:
        raise _build_error(
            "image_too_many_pixels", f"has more than {MAX_PIXEL_COUNT} pixels"
        ) from None
    except (IndexError, OSError, SyntaxError, ValueError):
        raise _build_error(
            "image_unreadable", "is not the base64 text of a complete JPEG, PNG or WebP image"
        ) from None
    # A new image has no metadata, and its white shows dark text on a transparent background.
    page = Image.new("RGB", pixels.size, "white")
    page.paste(pixels, mask=pixels)
    # Transposing `source` would rewrite its other Exif tags, which fails if one is damaged.
    page.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(page)


def _build_error(code: str, detail: str) -> InvalidInputError:
    return InvalidInputError(code, f"imageData {detail}", field="imageData")
