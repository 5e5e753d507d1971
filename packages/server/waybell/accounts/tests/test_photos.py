from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from waybell.accounts.models import User
from waybell.accounts.photos import MAX_PHOTO_BYTES


def encode_image(size=(800, 600), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("L", size).save(output, format=image_format, **options)
    return output.getvalue()


def upload_photo(client, content):
    return client.post("/me/photo", {"photo": SimpleUploadedFile("photo.jpg", content)}, format="multipart")


def download_photo(client):
    return client.get(client.get("/me").json()["photoUrl"], headers={"Accept": "image/*"}).content


def test_photo_is_stored_as_a_square_jpeg(api_client):
    upload_photo(api_client, encode_image())

    image = Image.open(BytesIO(download_photo(api_client)))

    assert (image.format, image.size) == ("JPEG", (512, 512))


def test_metadata_is_removed(api_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    upload_photo(api_client, encode_image(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in download_photo(api_client)


def test_photo_is_not_public(api_client, anonymous_api_client):
    photo_url = upload_photo(api_client, encode_image()).json()["photoUrl"]

    assert anonymous_api_client.get(photo_url).status_code == 401


def test_each_upload_has_a_new_url(api_client):
    first_url = upload_photo(api_client, encode_image()).json()["photoUrl"]

    assert upload_photo(api_client, encode_image()).json()["photoUrl"] != first_url


def test_replaced_file_is_deleted(api_client, member, django_capture_on_commit_callbacks):
    upload_photo(api_client, encode_image())
    first_name = User.objects.get(id=member.id).photo.name

    with django_capture_on_commit_callbacks(execute=True):
        upload_photo(api_client, encode_image())

    assert not default_storage.exists(first_name)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"not an image", id="text"),
        pytest.param(encode_image()[:700], id="truncated"),
        pytest.param(encode_image(image_format="GIF"), id="other format"),
        pytest.param(encode_image(size=(6000, 6000)), id="too many pixels"),
    ],
)
def test_unusable_file_is_refused(api_client, content):
    response = upload_photo(api_client, content)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["photo"])


def test_oversized_file_is_refused(api_client):
    assert upload_photo(api_client, bytes(MAX_PHOTO_BYTES + 1)).json()["code"] == "payload_too_large"


def test_refused_upload_keeps_the_previous_photo(api_client):
    photo_url = upload_photo(api_client, encode_image()).json()["photoUrl"]

    upload_photo(api_client, b"not an image")

    assert api_client.get("/me").json()["photoUrl"] == photo_url
