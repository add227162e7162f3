import base64
import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from dormer.core.errors import InvalidInputError
from dormer.letters.images import MAX_BASE64_LENGTH, normalize_image
from tests.letters.factories import build_image_data, encode_image

ROTATE_90_CLOCKWISE = 6


def open_normalized(image_data):
    return Image.open(BytesIO(normalize_image(image_data)))


def build_portrait_photo():
    """A phone's landscape sensor image, tagged as portrait. The top of the page is black."""
    photo = Image.new("RGB", (4032, 3024), "white")
    photo.paste("black", (0, 0, 400, 3024))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Model] = "Phone"
    return encode_image(photo, exif=exif, comment="Taken at home")


def test_portrait_photo_becomes_an_upright_jpeg():
    image = open_normalized(build_portrait_photo())

    assert (image.format, image.size) == ("JPEG", (1800, 2400))
    assert image.getpixel((900, 50)) == (0, 0, 0)


def test_metadata_is_removed():
    image = open_normalized(build_portrait_photo())

    assert not {"exif", "comment"} & image.info.keys()


def test_photo_with_a_damaged_exif_tag_is_accepted():
    # Orientation 6, then XResolution with text where a number belongs.
    exif = b"Exif\0\0" + bytes.fromhex(
        "4d4d002a00000008 0002 011200030000000100060000 011a00020000000241000000 00000000"
    )

    image = open_normalized(encode_image(Image.new("RGB", (80, 60)), exif=exif, dpi=(72, 72)))

    assert image.size == (60, 80)


def test_transparent_background_becomes_white():
    image = open_normalized(encode_image(Image.new("RGBA", (40, 40), (0, 0, 0, 0)), "PNG"))

    assert image.getpixel((20, 20)) == (255, 255, 255)


def test_image_that_grows_as_a_jpeg_is_stored_within_the_limit():
    noise = Image.frombytes("1", (2000, 2000), random.Random(0).randbytes(500_000))

    stored_image = normalize_image(encode_image(noise, "PNG"))

    assert len(base64.b64encode(stored_image)) <= MAX_BASE64_LENGTH


def get_refusal_code(image_data):
    with pytest.raises(InvalidInputError) as refusal:
        normalize_image(image_data)
    return refusal.value.code


@pytest.mark.parametrize(
    "image_data",
    [
        "",
        "not base64 é",
        base64.b64encode(b"%PDF-1.7").decode(),
        build_image_data()[:-200],
        encode_image(Image.new("RGB", (8, 8)), "TIFF"),
    ],
    ids=["empty", "text", "pdf", "truncated", "tiff"],
)
def test_other_content_is_refused(image_data):
    assert get_refusal_code(image_data) == "image_unreadable"


@pytest.mark.parametrize("edge", [5_001, 14_000])
def test_decompression_bomb_is_refused(edge):
    image_data = encode_image(Image.new("1", (edge, edge)), "PNG")

    assert get_refusal_code(image_data) == "image_too_many_pixels"
