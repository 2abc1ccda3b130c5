from hovtakt.horses.models import Horse, HorseMember, HorseRole, HorseSex
from tests.factories.records import NOW, save_record


async def create_horse(db_session, *, owner, **overrides):
    defaults = {
        "name": "Hrafna",
        "sex": HorseSex.MARE,
        "created_at": NOW,
        "members": [HorseMember(user_id=owner.id, role=HorseRole.OWNER, created_at=NOW)],
    }
    return await save_record(db_session, Horse(**defaults | overrides))


async def add_member(db_session, *, horse, user, role, created_at=NOW):
    member = HorseMember(
        horse_id=horse.id, user_id=user.id, role=HorseRole(role), created_at=created_at
    )
    return await save_record(db_session, member)
