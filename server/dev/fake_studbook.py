from hovtakt.horses.models import HorseSex
from hovtakt.studbook.schemas import StudbookHorse

# Invented data.
STUDBOOK_HORSE = StudbookHorse(
    registry_id="IS2015187654",
    name="Fálki frá Litla-Hvammi",
    sex=HorseSex.GELDING,
    birth_year=2015,
    sire="Haukur frá Efri-Gröf",
    dam="Rjúpa frá Litla-Hvammi",
    sire_sire="Örn frá Stóra-Ási",
    sire_dam="Ugla frá Efri-Gröf",
    dam_sire="Smyrill frá Hlíðarenda",
    dam_dam="Lóa frá Litla-Hvammi",
)


class FakeStudbookGateway:
    """A studbook of one horse."""

    async def find_horse(self, registry_id: str) -> StudbookHorse | None:
        return STUDBOOK_HORSE if registry_id == STUDBOOK_HORSE.registry_id else None
