from typing import Annotated

from pydantic import Field

from hovtakt.auth.schemas import AccountDefaults
from hovtakt.identities.models import IdentityProvider
from hovtakt.schemas import Schema

ProviderCredential = Annotated[str, Field(min_length=1, max_length=8192)]


class AppleSignInRequest(AccountDefaults):
    identity_token: ProviderCredential
    authorization_code: ProviderCredential
    nonce: ProviderCredential


class GoogleSignInRequest(AccountDefaults):
    identity_token: ProviderCredential


class ProviderList(Schema):
    providers: list[IdentityProvider]
