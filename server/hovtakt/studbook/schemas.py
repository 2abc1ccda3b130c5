from hovtakt.horses.models import HorseSex
from hovtakt.horses.schemas import BirthYear, Pedigree, RegistryId
from hovtakt.schemas import Name, RequestSchema


class HorseImport(RequestSchema):
    registry_id: RegistryId


class StudbookHorse(Pedigree):
    """Both the studbook's reply and the API's response. Unknown fields are dropped."""

    registry_id: RegistryId
    name: Name
    sex: HorseSex | None = None
    birth_year: BirthYear | None = None
