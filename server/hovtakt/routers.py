from hovtakt.auth.router import router as auth_router
from hovtakt.health.router import router as health_router
from hovtakt.horses.router import router as horses_router
from hovtakt.media.router import public_router as public_media_router
from hovtakt.media.router import router as media_router
from hovtakt.sessions.router import router as sessions_router
from hovtakt.statistics.router import router as statistics_router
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
]
