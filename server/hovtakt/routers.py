from hovtakt.auth.router import router as auth_router
from hovtakt.class_programs.router import router as class_programs_router
from hovtakt.health.router import router as health_router
from hovtakt.horses.router import router as horses_router
from hovtakt.media.router import public_router as public_media_router
from hovtakt.media.router import router as media_router
from hovtakt.merits.router import router as merits_router
from hovtakt.notifications.router import router as notifications_router
from hovtakt.plans.router import router as plans_router
from hovtakt.realtime.router import router as realtime_router
from hovtakt.reminders.router import router as reminders_router
from hovtakt.sessions.router import router as sessions_router
from hovtakt.statistics.router import router as statistics_router
from hovtakt.studbook.router import router as studbook_router
from hovtakt.tracks.router import router as tracks_router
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
]
