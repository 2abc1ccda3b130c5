LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "hovtakt.logs.formatter.RedactingJsonFormatter"}},
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "stream": "ext://sys.stdout",
        }
    },
    # At INFO, httpx logs whole URLs and Uvicorn the address and query string of each socket.
    "root": {"level": "WARNING", "handlers": ["stdout"]},
    "loggers": {"hovtakt": {"level": "INFO"}},
}
