from hovtakt.auth.router import router as auth_router
from hovtakt.awards.router import router as awards_router
from hovtakt.blocks.router import router as blocks_router
from hovtakt.challenges.router import router as challenges_router
from hovtakt.class_programs.router import router as class_programs_router
from hovtakt.data_export.router import router as data_export_router
from hovtakt.email_links.router import router as email_links_router
from hovtakt.engagement.router import router as engagement_router
from hovtakt.erasure.router import router as erasure_router
from hovtakt.events.router import router as events_router
from hovtakt.feed.router import router as feed_router
from hovtakt.follows.router import router as follows_router
from hovtakt.gait_calibration.router import router as gait_calibration_router
from hovtakt.health.router import router as health_router
from hovtakt.horses.router import router as horses_router
from hovtakt.identities.router import router as identities_router
from hovtakt.live_shares.router import public_router as public_live_shares_router
from hovtakt.live_shares.router import router as live_shares_router
from hovtakt.media.router import public_router as public_media_router
from hovtakt.media.router import router as media_router
from hovtakt.merits.router import router as merits_router
from hovtakt.notifications.router import router as notifications_router
from hovtakt.plans.router import router as plans_router
from hovtakt.posts.router import router as posts_router
from hovtakt.profiles.router import router as profiles_router
from hovtakt.progress.router import router as progress_router
from hovtakt.realtime.router import router as realtime_router
from hovtakt.reminders.router import router as reminders_router
from hovtakt.reports.router import router as reports_router
from hovtakt.sessions.router import router as sessions_router
from hovtakt.stables.router import router as stables_router
from hovtakt.statistics.router import router as statistics_router
from hovtakt.studbook.router import router as studbook_router
from hovtakt.tracks.router import router as tracks_router
from hovtakt.treat_caches.router import router as treat_caches_router
from hovtakt.users.router import router as users_router

ROUTERS = [
    auth_router,
    health_router,
    horses_router,
    media_router,
    public_media_router,
    sessions_router,
    statistics_router,
    tracks_router,
    users_router,
    merits_router,
    studbook_router,
    plans_router,
    reminders_router,
    class_programs_router,
    realtime_router,
    notifications_router,
    follows_router,
    stables_router,
    blocks_router,
    profiles_router,
    events_router,
    challenges_router,
    awards_router,
    posts_router,
    feed_router,
    engagement_router,
    reports_router,
    live_shares_router,
    public_live_shares_router,
    treat_caches_router,
    identities_router,
    email_links_router,
    erasure_router,
    data_export_router,
    gait_calibration_router,
    progress_router,
]
