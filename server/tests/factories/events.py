from uuid import uuid4


def build_event_body(**overrides):
    """Build the JSON of a training session two days after NOW."""
    return {
        "kind": "training",
        "title": "Töltträning",
        "startAt": "2027-01-16T09:00:00Z",
        "location": "Åsgården",
    } | overrides


async def create_event(client, **overrides):
    """Create an event through the API and return its path."""
    path = f"/events/{uuid4()}"
    (await client.put(path, json=build_event_body(**overrides))).raise_for_status()
    return path
