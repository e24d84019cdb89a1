from io import BytesIO

import pytest
from PIL import ExifTags, Image

from apps.core.errors import InvalidFieldError, LimitExceededError
from apps.images.processing import normalize_photo
from test.photos import build_photo_file


def open_normalized(file):
    return Image.open(BytesIO(normalize_photo(file)))


def test_exif_orientation_6_is_turned_upright():
    image = Image.new("RGB", (80, 40), "blue")
    image.paste("red", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = open_normalized(build_photo_file(image, exif=exif))

    assert photo.size == (40, 80)
    assert photo.getpixel((20, 10)) == pytest.approx((255, 0, 0), abs=8)
    assert photo.getpixel((20, 70)) == pytest.approx((0, 0, 255), abs=8)


def test_gps_position_is_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    file = build_photo_file(exif=exif)
    assert Image.open(file).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    assert dict(open_normalized(file).getexif()) == {}


@pytest.mark.parametrize("option_name", ["comment", "xmp"])
def test_other_metadata_is_removed(option_name):
    assert b"Elm Street" not in normalize_photo(build_photo_file(**{option_name: b"Elm Street"}))


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("WEBP", "RGB"), ("GIF", "P")]
)
def test_large_photo_becomes_an_rgb_jpeg_of_1280_pixels(image_format, mode):
    photo = open_normalized(build_photo_file(Image.new(mode, (2560, 100)), image_format))

    assert (photo.format, photo.mode, photo.size) == ("JPEG", "RGB", (1280, 50))


def test_transparent_area_becomes_white():
    photo = open_normalized(build_photo_file(Image.new("RGBA", (8, 8)), "PNG"))

    assert photo.getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", build_photo_file().read()[:-10], build_photo_file(image_format="EPS").read()],
    ids=["svg", "truncated", "eps"],
)
def test_unreadable_file_is_a_field_error(content):
    with pytest.raises(InvalidFieldError):
        normalize_photo(BytesIO(content))


# Pillow has its own, higher threshold, at which it raises before the size can be read.
@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000)], ids=["over_limit", "over_pillow_threshold"])
def test_pixel_limit_names_itself(size):
    file = build_photo_file(Image.new("1", size), "PNG", compress_level=1)

    with pytest.raises(LimitExceededError, match="at most 50 megapixels"):
        normalize_photo(file)
