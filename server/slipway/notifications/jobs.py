from slipway.core.scheduler import Job
from slipway.notifications.scheduled_events import (
    publish_morning_summaries,
    publish_no_show_prompts,
    publish_overdue_returns,
)

JOBS = [
    Job(publish_overdue_returns, interval_seconds=20),
    Job(publish_no_show_prompts, interval_seconds=20),
    Job(publish_morning_summaries, interval_seconds=30),
]
