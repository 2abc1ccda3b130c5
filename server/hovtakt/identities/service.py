from uuid import UUID

from hovtakt.auth.schemas import AccountDefaults, VerifiedSignIn
from hovtakt.auth.verification import AddressClaim, claim_address, start_verified_session
from hovtakt.context import Context
from hovtakt.identities import queries
from hovtakt.identities.models import IdentityProvider
from hovtakt.identities.providers import ProviderUnavailableError, VerifiedIdentity
from hovtakt.identities.schemas import AppleSignInRequest, GoogleSignInRequest, ProviderList


class ProviderNotConfiguredError(ProviderUnavailableError):
    code = "provider_not_configured"


def list_providers(context: Context) -> ProviderList:
    gateways = {
        IdentityProvider.APPLE: context.gateways.apple,
        IdentityProvider.GOOGLE: context.gateways.google,
    }
    return ProviderList(providers=[provider for provider, gateway in gateways.items() if gateway])


async def sign_in_with_apple(context: Context, *, body: AppleSignInRequest) -> VerifiedSignIn:
    if context.gateways.apple is None:
        raise ProviderNotConfiguredError("APPLE_CLIENT_ID is not set")
    identity = await context.gateways.apple.verify_identity(
        identity_token=body.identity_token,
        nonce=body.nonce,
        authorization_code=body.authorization_code,
    )
    return await _sign_in(context, IdentityProvider.APPLE, identity, body)


async def sign_in_with_google(context: Context, *, body: GoogleSignInRequest) -> VerifiedSignIn:
    if context.gateways.google is None:
        raise ProviderNotConfiguredError("GOOGLE_CLIENT_ID is not set")
    identity = await context.gateways.google.verify_identity(identity_token=body.identity_token)
    return await _sign_in(context, IdentityProvider.GOOGLE, identity, body)


async def revoke_provider_tokens(context: Context, *, user_id: UUID) -> None:
    """Revoke the user's Apple tokens. Safe to repeat after a `ProviderUnavailableError`."""
    for identity in await queries.list_identities(context.db_session, user_id=user_id):
        if identity.refresh_token and context.gateways.apple:
            await context.gateways.apple.revoke_token(identity.refresh_token)
            identity.refresh_token = None


async def _sign_in(
    context: Context,
    provider: IdentityProvider,
    identity: VerifiedIdentity,
    defaults: AccountDefaults,
) -> VerifiedSignIn:
    # The subject comes first, because the address at the provider can change.
    user = await queries.find_identity_user(
        context.db_session, provider=provider, subject=identity.subject
    )
    if user:
        claim = AddressClaim(user=user, is_password_revoked=False)
    else:
        claim = await claim_address(context, email=identity.email, defaults=defaults, caller=None)
    await queries.upsert_identity(
        context.db_session, user_id=claim.user.id, provider=provider, identity=identity
    )
    return await start_verified_session(context, claim=claim, is_password_reset=False)
