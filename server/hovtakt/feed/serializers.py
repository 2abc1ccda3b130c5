from dataclasses import dataclass, field

from hovtakt.awards.serializers import serialize_award_summary
from hovtakt.context import Context
from hovtakt.events.models import Event
from hovtakt.events.serializers import serialize_event_summary
from hovtakt.feed.queries import ItemRow
from hovtakt.feed.schemas import FeedItemDetail
from hovtakt.horses.models import Horse
from hovtakt.horses.serializers import serialize_horse_summary
from hovtakt.media.models import Photo
from hovtakt.media.serializers import serialize_uploaded_photos
from hovtakt.merits.serializers import serialize_assessment, serialize_result
from hovtakt.posts.models import Post
from hovtakt.posts.schemas import PostDetail
from hovtakt.sessions.serializers import build_session_summary
from hovtakt.users.models import User
from hovtakt.users.serializers import serialize_user_summary


@dataclass
class ItemCollections:
    photos: list[Photo] = field(default_factory=list)
    tagged_users: list[User] = field(default_factory=list)
    tagged_horses: list[Horse] = field(default_factory=list)


def serialize_item(context: Context, row: ItemRow, collections: ItemCollections) -> FeedItemDetail:
    author = serialize_user_summary(context, row.author) if row.author else None
    horse = serialize_horse_summary(context, row.horse) if row.horse else None
    session_summary = None
    if row.training_session and author:
        session_summary = build_session_summary(
            row.training_session,
            rider=author,
            horse=horse,
            photos=serialize_uploaded_photos(context, collections.photos),
            route_preview=row.route_preview,
        )
    return FeedItemDetail(
        id=row.id,
        kind=row.kind,
        published_at=row.published_at,
        author=author,
        horse=horse,
        like_count=row.like_count,
        is_liked=row.is_liked,
        comment_count=row.comment_count,
        session=session_summary,
        post=_serialize_post(context, row.post, row.event, collections) if row.post else None,
        result=serialize_result(row.result) if row.result else None,
        assessment=serialize_assessment(row.assessment) if row.assessment else None,
        award=serialize_award_summary(row.award) if row.award else None,
    )


def _serialize_post(
    context: Context, post: Post, event: Event | None, collections: ItemCollections
) -> PostDetail:
    return PostDetail(
        text=post.text,
        is_edited=post.edited_at is not None,
        photo_ids=[photo.id for photo in collections.photos],
        photos=serialize_uploaded_photos(context, collections.photos),
        tagged_users=[serialize_user_summary(context, user) for user in collections.tagged_users],
        tagged_horses=[
            serialize_horse_summary(context, horse) for horse in collections.tagged_horses
        ],
        event=serialize_event_summary(event) if event else None,
    )
