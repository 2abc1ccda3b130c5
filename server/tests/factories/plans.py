from uuid import uuid4

PREVIOUS_WEEK = "2027-01-04"
CURRENT_WEEK = "2027-01-11"
NEXT_WEEK = "2027-01-18"


def build_plan_item(**overrides):
    """Build the JSON of a ride on Thursday, the weekday of NOW."""
    return {
        "id": str(uuid4()),
        "day": 3,
        "title": "Töltpass",
        "type": "ride",
        "durationMin": 40,
    } | overrides


async def get_week(client, week_start=CURRENT_WEEK):
    response = await client.get("/plans", params={"weekStart": week_start})
    return response.raise_for_status().json()


async def put_week_plan(client, horse, items, week_start=CURRENT_WEEK, **overrides):
    """Send `items` on top of the week's current revision, and return the response."""
    week_plans = (await get_week(client, week_start))["weekPlans"]
    revisions = {week_plan["horseId"]: week_plan["revision"] for week_plan in week_plans}
    body = {"baseRevision": revisions.get(str(horse.id)), "items": items} | overrides
    return await client.put(f"/horses/{horse.id}/plans/{week_start}", json=body)


async def save_plan_item(client, horse, week_start=CURRENT_WEEK, **overrides):
    """Replace the week with one item, and return the item's JSON."""
    item = build_plan_item(**overrides)
    (await put_week_plan(client, horse, [item], week_start)).raise_for_status()
    return item


async def post_tick(client, item, week_start=CURRENT_WEEK):
    return await client.post(f"/plan-items/{item['id']}/tick", json={"weekStart": week_start})


async def delete_tick(client, item, week_start=CURRENT_WEEK):
    return await client.delete(f"/plan-items/{item['id']}/tick", params={"weekStart": week_start})
