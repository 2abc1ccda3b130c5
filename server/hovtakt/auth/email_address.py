from typing import Annotated

from pydantic import AfterValidator, EmailStr


def _reject_encoded_words(address: str) -> str:
    """Mail software decodes them, which would send the link to an address other than `address`."""
    if "=?" in address:
        raise ValueError("must not contain an RFC 2047 encoded word")
    return address


# EmailStr strips surrounding spaces but lowers only the domain.
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower), AfterValidator(_reject_encoded_words)]
