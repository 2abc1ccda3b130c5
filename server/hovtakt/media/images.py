from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image

from hovtakt.errors import InvalidFieldError, PayloadTooLargeError
from hovtakt.media.schemas import PhotoVariant

# The iOS picker passes a GIF on unchanged. Its first frame is stored.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 60_000_000
FULL_SIZE_PX = (2048, 2048)
THUMBNAIL_SIZE_PX = (640, 640)
JPEG_QUALITY = 82
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class TooManyPixelsError(PayloadTooLargeError):
    def __init__(self) -> None:
        super().__init__(
            f"file must have at most {MAX_PIXEL_COUNT} pixels",
            details={"maxPixelCount": MAX_PIXEL_COUNT},
        )


@dataclass(frozen=True, kw_only=True)
class ConvertedImage:
    width: int
    height: int
    jpeg_by_variant: dict[PhotoVariant, bytes]


def convert_image(file: BinaryIO) -> ConvertedImage:
    """Re-encode an upload as upright JPEGs without metadata. Blocks."""
    try:
        decoded_image = _decode_image(file)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidFieldError("file", "must be a complete JPEG, PNG, WebP or GIF") from error

    # A new image inherits the pixels and none of the metadata.
    image = Image.new("RGB", decoded_image.size, "white")
    image.paste(decoded_image, mask=decoded_image)
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE_PX)
    return ConvertedImage(
        width=image.width,
        height=image.height,
        jpeg_by_variant={
            PhotoVariant.FULL: _encode_jpeg(image),
            PhotoVariant.THUMBNAIL: _encode_jpeg(thumbnail),
        },
    )


def _decode_image(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise TooManyPixelsError
        image.thumbnail(FULL_SIZE_PX)
        return _apply_orientation(image).convert("RGBA")


def _apply_orientation(image: Image.Image) -> Image.Image:
    """`ImageOps.exif_transpose` also rewrites the other tags, and fails on any malformed one."""
    try:
        transposition = TRANSPOSITIONS_BY_ORIENTATION[image.getexif()[ExifTags.Base.Orientation]]
    except LookupError:
        return image
    return image.transpose(transposition)


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
