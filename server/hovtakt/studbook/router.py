from hovtakt.auth.dependencies import create_authenticated_router
from hovtakt.dependencies import RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.errors import NotFoundError
from hovtakt.studbook.schemas import HorseImport, StudbookHorse

router = create_authenticated_router("studbook")


@router.post("/horses/import", responses=describe_errors(503))
async def import_horse(context: RequestContext, body: HorseImport) -> StudbookHorse:
    """Look up a horse for the rider to review. Nothing is stored."""
    # Returns the connection to the pool, which a slow studbook would otherwise exhaust.
    await context.db_session.commit()
    horse = await context.gateways.studbook.find_horse(body.registry_id)
    if horse is None:
        raise NotFoundError("studbook horse", body.registry_id)
    return horse
