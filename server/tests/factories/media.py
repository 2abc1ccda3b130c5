from io import BytesIO
from uuid import uuid4

from PIL import Image


def build_image(size=(40, 30), *, mode="RGB", image_format="JPEG", **save_options):
    file = BytesIO()
    Image.new(mode, size).save(file, image_format, **save_options)
    return file.getvalue()


async def post_photo(client, *, photo_id=None, content=None):
    return await client.post(
        "/media",
        data={"id": str(photo_id or uuid4())},
        files={"file": ("photo.jpg", content or build_image(), "image/jpeg")},
    )


async def upload_photo(client, **arguments):
    """Return the photo as the API serializes it."""
    response = await post_photo(client, **arguments)
    return response.raise_for_status().json()


def list_stored_photo_ids(media_directory):
    """Return the id at the start of the name of every file below `media_directory`."""
    return sorted({path.name[:36] for path in media_directory.rglob("*") if path.is_file()})
