import math
from io import BytesIO
from random import Random
from uuid import UUID, uuid4

from PIL import Image, ImageDraw, ImageOps

from hovtakt.context import Context
from hovtakt.media.service import upload_photo
from hovtakt.users.models import User

WIDTH_PX = 1200
HEIGHT_PX = 900

# Zenith, horizon, sun, then the hills from far to near.
PALETTES = [
    ("#35528F", "#F0B584", "#FBEBCB", "#7C7FA6", "#4A5688", "#262F53"),
    ("#1F5F73", "#CFE6D0", "#FFF7DC", "#6FA393", "#3C766C", "#1F4746"),
    ("#4A2F6B", "#F2A3A0", "#FFE9D6", "#9A6A9B", "#654678", "#382A50"),
    ("#7A3B2E", "#F6C77B", "#FFF3D1", "#B9794D", "#84503A", "#4A2E29"),
    ("#2C5BA8", "#D5E6F7", "#FFFFFF", "#9DB7DA", "#5F82B4", "#2F4A78"),
]


async def upload_landscape(context: Context, uploader: User, random: Random) -> UUID:
    """Upload a drawn landscape and return its photo id."""
    photo = await upload_photo(
        context, uploader_id=uploader.id, photo_id=uuid4(), file=_draw_landscape(random)
    )
    return photo.id


def _draw_landscape(random: Random) -> BytesIO:
    zenith, horizon, sun, *hill_colors = random.choice(PALETTES)
    sky = ImageOps.colorize(Image.linear_gradient("L"), zenith, horizon, whitepoint=150)
    image = sky.resize((WIDTH_PX, HEIGHT_PX), Image.Resampling.NEAREST)
    canvas = ImageDraw.Draw(image)
    canvas.circle((random.uniform(250, 950), random.uniform(300, 420)), 85, fill=sun)
    for layer_index, color in enumerate(hill_colors):
        _draw_hill(canvas, random, layer_index, color)
    file = BytesIO()
    image.save(file, "JPEG", quality=92)
    file.seek(0)
    return file


def _draw_hill(canvas: ImageDraw.ImageDraw, random: Random, layer_index: int, color: str) -> None:
    phase = random.uniform(0, math.tau)
    base_y = 480 + 135 * layer_index
    ridge = [
        (x, base_y + 48 * math.sin(x / 210 + phase) + 14 * math.sin(x / 73 + 2 * phase))
        for x in range(0, WIDTH_PX + 1, 8)
    ]
    canvas.polygon([*ridge, (WIDTH_PX, HEIGHT_PX), (0, HEIGHT_PX)], fill=color)
    for x, y in random.sample(ridge, 14 if layer_index else 0):
        tier_height = random.uniform(16, 30) * layer_index
        for tier_index in range(3):
            tier_y = y - tier_index * tier_height * 0.6
            half_width = tier_height * (0.55 - 0.12 * tier_index)
            corners = [(x - half_width, tier_y + 6), (x + half_width, tier_y + 6)]
            canvas.polygon([*corners, (x, tier_y - tier_height)], fill=color)
