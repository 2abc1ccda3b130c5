from hovtakt.realtime.publishing import Delivery, publish_messages
from hovtakt.schemas import Schema


class TextMessage(Schema):
    type: str = "text"
    text: str


def build_delivery(user_ids, text):
    return Delivery(user_ids=user_ids, message=TextMessage(text=text))


async def publish_texts(resources, user_ids, *texts):
    async with resources.open_context() as context:
        deliveries = [build_delivery(user_ids, text) for text in texts]
        await publish_messages(context.db_session, deliveries)


async def receive_texts(socket_client, message_count=1):
    return [(await socket_client.receive_message())["text"] for _ in range(message_count)]
