import os
from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

from hovtakt.media.images import ConvertedImage
from hovtakt.media.schemas import PhotoVariant


def get_photo_path(media_directory: Path, photo_id: UUID, variant: PhotoVariant) -> Path:
    """Files are spread over 256 subdirectories by the last byte of the id."""
    return media_directory / photo_id.hex[-2:] / f"{photo_id}-{variant}.jpg"


def write_photo_files(media_directory: Path, photo_id: UUID, image: ConvertedImage) -> None:
    """Block until the files are on disk, because the phone deletes its copy after a 2xx."""
    for variant, jpeg in image.jpeg_by_variant.items():
        path = get_photo_path(media_directory, photo_id, variant)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(jpeg)
            file.flush()
            os.fsync(file.fileno())


def delete_photo_files(media_directory: Path, photo_ids: Iterable[UUID]) -> None:
    for photo_id in photo_ids:
        for variant in PhotoVariant:
            get_photo_path(media_directory, photo_id, variant).unlink(missing_ok=True)
