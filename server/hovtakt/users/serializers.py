from hovtakt.context import Context
from hovtakt.media.serializers import serialize_optional_photo
from hovtakt.stables.serializers import serialize_stable_summary
from hovtakt.users.models import User
from hovtakt.users.schemas import Account, UserSummary


def serialize_user_summary(context: Context, user: User) -> UserSummary:
    """`user` must have been loaded with `USER_SUMMARY_OPTIONS`."""
    return UserSummary(
        id=user.id,
        display_name=user.display_name,
        photo=serialize_optional_photo(context, user.photo),
        stable=serialize_stable_summary(user.stable) if user.stable else None,
    )


def serialize_account(context: Context, user: User) -> Account:
    return Account(
        **dict(serialize_user_summary(context, user)),
        email=user.email,
        is_email_verified=user.email_verified_at is not None,
        has_password=user.password_hash is not None,
        language=user.language,
        time_zone=user.time_zone,
        default_visibility=user.default_visibility,
    )
