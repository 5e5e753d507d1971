"""Profile photos: validation, conversion and storage."""

from functools import partial
from io import BytesIO
from typing import IO
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from PIL import Image, ImageOps
from rest_framework.exceptions import ValidationError

from waybell.accounts.models import User

MAX_PHOTO_BYTES = 2 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
PHOTO_SIZE_PIXELS = (512, 512)
JPEG_QUALITY = 85


def replace_profile_photo(*, user: User, upload: IO[bytes]) -> User:
    """Store upload as the user's photo under a new name, and delete the previous file."""
    jpeg = _convert_to_square_jpeg(upload)
    with transaction.atomic():
        user = User.objects.select_for_update().get(id=user.id)
        if user.photo.name:
            transaction.on_commit(partial(default_storage.delete, user.photo.name), robust=True)
        user.photo.save(f"{uuid4().hex}.jpg", ContentFile(jpeg), save=False)
        user.save(update_fields=["photo"])
    return user


def _convert_to_square_jpeg(upload: IO[bytes]) -> bytes:
    try:
        with Image.open(upload, formats=["JPEG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ValidationError({"photo": f"The image exceeds {MAX_PIXEL_COUNT} pixels."})
            square = ImageOps.fit(ImageOps.exif_transpose(image).convert("RGB"), PHOTO_SIZE_PIXELS)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise ValidationError({"photo": "The file is not a readable JPEG image."}) from error
    # Pillow copies comments and XMP data from info into the output.
    square.info.clear()
    output = BytesIO()
    square.save(output, format="JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
