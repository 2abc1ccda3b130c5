from hovtakt.sessions.limits import MAX_DURATION_S

MAX_ITEM_COUNT = 35
MAX_DURATION_MIN = MAX_DURATION_S // 60
