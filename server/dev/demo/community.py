from dataclasses import dataclass, field

from hovtakt.horses.models import Horse
from hovtakt.sessions.schemas import SessionCreate
from hovtakt.stables.models import Stable
from hovtakt.users.models import User


@dataclass
class Community:
    """What earlier steps created, by lower-case ASCII key such as `elin`, `gloi` or `asgarden`."""

    stables: dict[str, Stable] = field(default_factory=dict)
    riders: dict[str, User] = field(default_factory=dict)
    horses: dict[str, Horse] = field(default_factory=dict)
    # By rider key, oldest first.
    sessions: dict[str, list[SessionCreate]] = field(default_factory=dict)
