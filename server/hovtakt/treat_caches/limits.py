MIN_RADIUS_M = 50
DEFAULT_RADIUS_M = 150
MAX_RADIUS_M = 500
MAX_HINT_LENGTH = 200
MAX_OWN_CACHE_COUNT = 100
# The app stores the whole list in one value, so that alerts work offline.
MAX_LISTED_CACHE_COUNT = 500
