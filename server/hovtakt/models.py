"""Imports every model module, so that `metadata` describes the whole schema."""

import hovtakt.auth.models
import hovtakt.blocks.models
import hovtakt.follows.models
import hovtakt.horses.models
import hovtakt.media.models
import hovtakt.merits.models
import hovtakt.notifications.models
import hovtakt.plans.models
import hovtakt.rate_limits.models
import hovtakt.reminders.models
import hovtakt.sessions.models
import hovtakt.stables.models
import hovtakt.tracks.models
import hovtakt.users.models
from hovtakt.database import Base

metadata = Base.metadata
