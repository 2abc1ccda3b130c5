from uuid import uuid4

from tests.factories.tracks import build_track


def build_session_body(horse, **overrides):
    """Build the JSON of a quick log: 45 minutes and 6 km on the morning of NOW."""
    return {
        "id": str(uuid4()),
        "horseId": str(horse.id),
        "type": "ride",
        "source": "manual",
        "startedAt": "2027-01-14T09:00:00Z",
        "localDate": overrides.get("startedAt", "2027-01-14")[:10],
        "durationS": 2700,
        "distanceM": 6000,
        "visibility": "followers",
    } | overrides


def build_ride_body(horse, **overrides):
    """Build the JSON of a GPS ride: 2 km due north in 700 s, in walk, trot and tölt."""
    defaults = {
        "source": "gps",
        "durationS": 700,
        "distanceM": 2000,
        "sections": [
            build_section(0, 0, 200, "walk", avgSpeedMs=1.5),
            build_section(1, 200, 500, "trot", avgSpeedMs=3),
            build_section(2, 500, 700, "tolt", avgSpeedMs=4),
        ],
        "track": build_track(),
    }
    return build_session_body(horse, **defaults | overrides)


def build_section(index, start_s, end_s, gait="tolt", **overrides):
    return {
        "idx": index,
        "startS": start_s,
        "endS": end_s,
        "gait": gait,
        "tempo": "working",
        "avgSpeedMs": 3,
        "guessedGait": gait,
        "userCorrected": False,
    } | overrides


def build_program_run(**overrides):
    phase = {
        "phaseId": "slowTolt",
        "startS": 500,
        "endS": 630,
        "avgSpeedMs": 4,
        "speedStdDev": None,
    }
    return {
        "classProgramId": "T1",
        "cueMode": "track",
        "isCompleted": True,
        "phases": [phase],
    } | overrides


async def save_session(client, horse, **overrides):
    """Save a quick log through the API, so that listeners run, and return the response's JSON."""
    response = await client.post("/sessions", json=build_session_body(horse, **overrides))
    return response.raise_for_status().json()


async def save_ride(client, horse, **overrides):
    """Like save_session, for a GPS ride."""
    return await save_session(client, horse, **build_ride_body(horse, **overrides))
