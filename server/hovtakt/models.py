"""Imports every model module, so that `metadata` describes the whole schema."""

import hovtakt.auth.models
import hovtakt.awards.models
import hovtakt.blocks.models
import hovtakt.challenges.models
import hovtakt.email_links.models
import hovtakt.engagement.models
import hovtakt.events.models
import hovtakt.feed.models
import hovtakt.follows.models
import hovtakt.gait_calibration.models
import hovtakt.horses.models
import hovtakt.identities.models
import hovtakt.live_shares.models
import hovtakt.media.models
import hovtakt.merits.models
import hovtakt.notifications.models
import hovtakt.plans.models
import hovtakt.posts.models
import hovtakt.rate_limits.models
import hovtakt.reminders.models
import hovtakt.reports.models
import hovtakt.sessions.models
import hovtakt.stables.models
import hovtakt.tracks.models
import hovtakt.treat_caches.models
import hovtakt.users.models
from hovtakt.database import Base

metadata = Base.metadata
