from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def build_photo_file(image=None, image_format="JPEG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 20), "red")).save(output, image_format, **save_options)
    return SimpleUploadedFile("photo", output.getvalue())
