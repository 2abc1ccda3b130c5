import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from hovtakt.media import service
from tests.api_client import get_error
from tests.factories.media import build_image, post_photo, upload_photo


@pytest.mark.parametrize(
    ("url_field", "expected_size"), [("url", (2048, 1024)), ("thumbnailUrl", (640, 320))]
)
async def test_upload_scales_the_image(client, url_field, expected_size):
    photo = await upload_photo(client, content=build_image((3000, 1500)))

    response = await client.get(photo[url_field])

    assert Image.open(BytesIO(response.content)).size == expected_size


async def test_upload_applies_the_exif_orientation(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = await upload_photo(client, content=build_image((40, 30), exif=exif))

    assert (photo["width"], photo["height"]) == (30, 40)


async def test_upload_strips_metadata(client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "secret"}
    content = build_image(exif=exif, comment="secret", xmp=b"secret")

    photo = await upload_photo(client, content=content)

    assert b"secret" not in (await client.get(photo["url"])).raise_for_status().content


@pytest.mark.parametrize(
    ("mode", "image_format"), [("RGBA", "PNG"), ("P", "PNG"), ("CMYK", "JPEG"), ("RGB", "WEBP")]
)
async def test_upload_converts_to_jpeg(client, mode, image_format):
    photo = await upload_photo(client, content=build_image(mode=mode, image_format=image_format))

    response = await client.get(photo["url"])

    assert Image.open(BytesIO(response.content)).format == "JPEG"


@pytest.mark.parametrize(
    "content", [b"not an image", build_image((400, 300))[:1000]], ids=["text", "truncated"]
)
async def test_upload_refuses_an_undecodable_file(client, content):
    assert get_error(await post_photo(client, content=content)) == (422, "validation_failed")


async def test_upload_refuses_more_than_60_megapixels(client):
    content = build_image((8000, 7501), mode="1", image_format="PNG")

    response = await post_photo(client, content=content)

    assert (response.status_code, response.json()["details"]) == (
        413,
        {"maxPixelCount": 60_000_000},
    )


async def test_upload_refuses_more_than_20_megabytes(client):
    response = await post_photo(client, content=bytes(21 * 1024 * 1024))

    assert (response.status_code, response.json()["details"]) == (413, {"maxBytes": 20_971_520})


async def test_repeated_upload_keeps_the_first_image(client):
    photo = await upload_photo(client)

    assert await upload_photo(client, photo_id=photo["id"], content=build_image((9, 9))) == photo


async def test_concurrent_uploads_of_one_id_both_succeed(client):
    photo_id = uuid4()

    responses = await asyncio.gather(*(post_photo(client, photo_id=photo_id) for _ in range(2)))

    assert [response.status_code for response in responses] == [201, 201]


async def test_upload_refuses_the_photo_id_of_another_user(client, other_client):
    photo = await upload_photo(other_client)

    assert get_error(await post_photo(client, photo_id=photo["id"])) == (403, "forbidden")


async def test_conversion_holds_no_database_connection(resources, engine, user):
    connection_counts = set()

    class ObservedFile(BytesIO):
        def read(self, size=-1):
            connection_counts.add(engine.pool.checkedout())
            return super().read(size)

    async with resources.open_context() as context:
        await context.db_session.connection()
        await service.upload_photo(
            context, uploader_id=user.id, photo_id=uuid4(), file=ObservedFile(build_image())
        )

    assert connection_counts == {0}


@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
@pytest.mark.parametrize(
    ("entry", "malformed_entry", "expected_size"),
    [
        pytest.param("0128 0003 00000001", "0128 0002 00000001", (30, 40), id="unit as text"),
        pytest.param("0112 0003 00000001", "0112 0003 01000001", (40, 30), id="orientation"),
    ],
)
async def test_upload_accepts_a_malformed_exif_entry(client, entry, malformed_entry, expected_size):
    """An entry starts with its tag, type and value count."""
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.ResolutionUnit: 2})
    exif_bytes = exif.tobytes().replace(bytes.fromhex(entry), bytes.fromhex(malformed_entry))

    photo = await upload_photo(client, content=build_image((40, 30), exif=exif_bytes))

    assert (photo["width"], photo["height"]) == expected_size


async def test_upload_accepts_a_gif(client):
    response = await post_photo(client, content=build_image(image_format="GIF"))

    assert response.status_code == 201
