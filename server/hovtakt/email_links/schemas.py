from pydantic import Field

from hovtakt.auth.email_address import EmailAddress
from hovtakt.auth.schemas import AccountDefaults
from hovtakt.email_links.models import LinkPurpose
from hovtakt.schemas import RequestSchema, Schema
from hovtakt.users.models import Language


class EmailLinkRequest(RequestSchema):
    email: EmailAddress
    purpose: LinkPurpose
    language: Language


class EmailLinkCode(RequestSchema):
    code: str = Field(max_length=200)


class EmailLinkRedemption(EmailLinkCode, AccountDefaults):
    pass


class EmailLinkPreview(Schema):
    email: str
    purpose: LinkPurpose
