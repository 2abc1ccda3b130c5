from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import RequestContext
from hovtakt.pagination import Page, PageQuery
from hovtakt.text_search import SearchQuery
from hovtakt.users import service
from hovtakt.users.schemas import Account, AccountUpdate, UserSummary

router = create_authenticated_router("users")


@router.get("/me")
async def get_account(context: RequestContext, user: CurrentUser) -> Account:
    return await service.get_account(context, user=user)


@router.patch("/me")
async def update_account(
    context: RequestContext, user: CurrentUser, body: AccountUpdate
) -> Account:
    return await service.update_account(context, user=user, body=body)


@router.get("/users")
async def search_users(
    context: RequestContext, user: CurrentUser, page: PageQuery, query: SearchQuery = ""
) -> Page[UserSummary]:
    """Find other riders by name, ignoring case and accents. A blank `q` lists the contacts."""
    return await service.search_users(context, user=user, query=query, page=page)
