import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from slipway.core.database import describe_transient_error
from slipway.core.runtime import Runtime

logger = logging.getLogger(__name__)

SHUTDOWN_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Job:
    """Every server process runs every job, so `run` must be idempotent and safe in parallel."""

    run: Callable[[Runtime], Awaitable[None]]
    interval_seconds: int


class JobScheduler:
    def __init__(self, runtime: Runtime, jobs: Iterable[Job]) -> None:
        self._runtime = runtime
        self._running_tasks: set[asyncio.Task[object]] = set()
        self._scheduler = AsyncIOScheduler(timezone=UTC)
        for job in jobs:
            self._scheduler.add_job(
                self._run_job,
                "interval",
                args=[job],
                seconds=job.interval_seconds,
                next_run_time=datetime.now(UTC),
                coalesce=True,
                misfire_grace_time=None,
            )

    def start(self) -> None:
        self._scheduler.start()

    async def stop(self) -> None:
        """Let running jobs finish: a message cancelled while it is sent would be sent again."""
        self._scheduler.pause()
        if self._running_tasks:
            await asyncio.wait(self._running_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        self._scheduler.shutdown()

    async def _run_job(self, job: Job) -> None:
        task = asyncio.current_task()
        assert task, "the scheduler runs each job in a task"
        self._running_tasks.add(task)
        task.add_done_callback(self._running_tasks.discard)
        try:
            await job.run(self._runtime)
        except Exception as error:
            if description := describe_transient_error(error):
                logger.warning("job is postponed; database is unavailable: %s", description)
            else:
                logger.exception("job failed")
