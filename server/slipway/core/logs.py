"""Keeps tokens, card numbers and customers' searches out of the log."""

import logging
import re

REDACTED = "[redacted]"

# Signed links carry their token in the path, and searches carry customers' details in the query.
# Long segments that are record IDs or route names are kept.
SENSITIVE_URL_PART = re.compile(
    r"(?<=/)(?!(?:[0-9a-f-]{36}|[a-z-]+)(?:[/?]|$))[^/?]{22,}|(?<=\?).*"
)

# No log call passes these, but the message of an unexpected exception may quote any value.
SENSITIVE_TEXT = re.compile(
    r"""
    eyJ[\w.-]{20,}                               # a JSON Web Token
    | (?<=/waiver/)[\w-]{40}                     # a waiver link's token
    | (?<=/waivers/)[\w-]{40}
    | (?<![\w-])\d(?:[ -]?\d){11,18}(?![\w-])    # a card number
    | (?<=input_value=).*(?=,\ input_type=)      # a value that Pydantic refused
    """,
    re.VERBOSE,
)


def redact_access_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            SENSITIVE_URL_PART.sub(REDACTED, value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def redact_record(record: logging.LogRecord) -> bool:
    message, redaction_count = SENSITIVE_TEXT.subn(REDACTED, record.getMessage())
    if redaction_count:
        record.msg, record.args = message, None
    if record.exc_info:
        # A formatter prints `exc_text`, if it is set, instead of formatting `exc_info`.
        traceback_text = logging.Formatter().formatException(record.exc_info)
        record.exc_text = SENSITIVE_TEXT.sub(REDACTED, traceback_text)
    return True


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    for handler in logging.getLogger().handlers:
        handler.addFilter(redact_record)
    logging.getLogger("uvicorn.error").addFilter(redact_record)
    logging.getLogger("uvicorn.access").addFilter(redact_access_record)
    # The scheduler warns each time a job outlasts its interval, which the outbox does by design.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
