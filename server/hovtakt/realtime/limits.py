from datetime import timedelta

MAX_MESSAGE_BYTES = 4096
MAX_MESSAGES_PER_SECOND = 10
MAX_SEND_QUEUE_LENGTH = 256

AUTHENTICATION_TIMEOUT_S = 10
# The app sends a ping at least every 25 s.
IDLE_TIMEOUT_S = 60
CLOSE_TIMEOUT_S = 5
TOKEN_RENEWAL_MARGIN = timedelta(minutes=2)
