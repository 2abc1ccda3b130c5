from uuid import uuid4

from hovtakt.geometry import move_coordinate
from hovtakt.treat_caches.models import TreatCache
from tests.factories.records import NOW

TRUE_POINT = {"lat": 59.934567, "lng": 17.412345}


def build_cache_body(**overrides):
    return {"id": str(uuid4()), **TRUE_POINT, "hint": "Under granen"} | overrides


def build_cache_record(*, owner, **overrides):
    defaults = {
        "id": uuid4(),
        "owner_id": owner.id,
        **TRUE_POINT,
        "center_lat": 59.935,
        "center_lng": 17.412,
        "radius_m": 150,
        "hint": "",
        "created_at": NOW,
    }
    return TreatCache(**defaults | overrides)


async def create_cache(client, **overrides):
    response = await client.post("/caches", json=build_cache_body(**overrides))
    return response.raise_for_status().json()


async def post_find(client, cache, *, distance_m=0, bearing_rad=0, found_at=NOW):
    """Report a find from `distance_m` away from the circle's center."""
    center = cache["center"]["lat"], cache["center"]["lng"]
    lat, lng = move_coordinate(center, distance_m=distance_m, bearing_rad=bearing_rad)
    body = {"lat": lat, "lng": lng, "foundAt": found_at.isoformat()}
    return await client.post(f"/caches/{cache['id']}/finds", json=body)
