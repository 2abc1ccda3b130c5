from fastapi import APIRouter

from hovtakt.auth.schemas import VerifiedSignIn
from hovtakt.dependencies import RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.identities import service
from hovtakt.identities.schemas import AppleSignInRequest, GoogleSignInRequest, ProviderList

router = APIRouter(tags=["identities"])


@router.get("/auth/providers")
async def list_providers(context: RequestContext) -> ProviderList:
    """List the identity providers that this server is configured for."""
    return service.list_providers(context)


@router.post("/auth/platform", responses=describe_errors(401, 503))
async def sign_in_with_apple(context: RequestContext, body: AppleSignInRequest) -> VerifiedSignIn:
    return await service.sign_in_with_apple(context, body=body)


@router.post("/auth/google", responses=describe_errors(401, 503))
async def sign_in_with_google(context: RequestContext, body: GoogleSignInRequest) -> VerifiedSignIn:
    return await service.sign_in_with_google(context, body=body)
