from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from slipway.core.runtime import Runtime


@dataclass(frozen=True)
class Job:
    """Every server process runs every job, so `run` must be idempotent and safe in parallel."""

    run: Callable[[Runtime], Awaitable[None]]
    interval_seconds: int


def create_scheduler(runtime: Runtime, jobs: Iterable[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            job.run,
            "interval",
            args=[runtime],
            seconds=job.interval_seconds,
            next_run_time=datetime.now(UTC),
            coalesce=True,
            misfire_grace_time=None,
        )
    return scheduler
