from hovtakt.context import Context
from hovtakt.horses.models import Horse, HorseRole
from hovtakt.horses.permissions import list_permissions
from hovtakt.horses.schemas import HorseDetail, HorseSummary
from hovtakt.media.serializers import serialize_optional_photo


def serialize_horse_summary(context: Context, horse: Horse) -> HorseSummary:
    """`horse` must have been loaded with `HORSE_SUMMARY_OPTIONS`."""
    return HorseSummary(
        id=horse.id, name=horse.name, photo=serialize_optional_photo(context, horse.photo)
    )


def serialize_horse_detail(context: Context, horse: Horse, role: HorseRole | None) -> HorseDetail:
    return HorseDetail(
        **dict(serialize_horse_summary(context, horse)),
        sex=horse.sex,
        birth_year=horse.birth_year,
        registry_id=horse.registry_id,
        sire=horse.sire,
        dam=horse.dam,
        sire_sire=horse.sire_sire,
        sire_dam=horse.sire_dam,
        dam_sire=horse.dam_sire,
        dam_dam=horse.dam_dam,
        shoeing_interval_days=horse.shoeing_interval_days,
        last_shoeing_date=horse.last_shoeing_date,
        shoeing_due_date=horse.shoeing_due_date,
        role=role,
        permissions=list_permissions(role),
    )
