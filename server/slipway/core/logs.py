import logging
import re

# Signed links carry their token in the path, and searches carry customers' details in the query.
SENSITIVE_URL_PART = re.compile(r"(?<=/)(?![0-9a-f-]{36}(?:[/?]|$))[^/?]{22,}|(?<=\?).*")


def redact_access_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            SENSITIVE_URL_PART.sub("[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("uvicorn.access").addFilter(redact_access_record)
    # The scheduler warns each time a job outlasts its interval, which the outbox does by design.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
