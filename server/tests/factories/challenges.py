from uuid import uuid4


def build_challenge_body(**overrides):
    return {"title": "Januarimilen", "startDate": "2027-01-01", "endDate": "2027-01-31"} | overrides


async def create_challenge(client, *, participants=(), **overrides):
    """Create a challenge that the clients in `participants` have joined, and return its path."""
    path = f"/challenges/{uuid4()}"
    (await client.put(path, json=build_challenge_body(**overrides))).raise_for_status()
    for participant in participants:
        (await participant.put(f"{path}/participation")).raise_for_status()
    return path


async def get_leaderboard(client, path):
    return (await client.get(f"{path}/leaderboard")).raise_for_status().json()


async def get_total(client, path):
    return (await get_leaderboard(client, path))["totalDistanceM"]
