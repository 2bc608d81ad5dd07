import asyncio

from sqlalchemy import text

from slipway.core.scheduler import Job, JobScheduler


async def run_job_once(runtime, run):
    started = asyncio.Event()

    async def signal_and_run(runtime):
        started.set()
        await run(runtime)

    scheduler = JobScheduler(runtime, [Job(signal_and_run, interval_seconds=3600)])
    scheduler.start()
    await started.wait()
    await scheduler.stop()


async def test_stop_waits_for_a_running_job(runtime):
    results = []

    async def read_value(runtime):
        async with runtime.create_session() as session:
            results.append(await session.scalar(text("SELECT 1")))

    await run_job_once(runtime, read_value)
    assert results == [1]


async def test_lost_database_connection_logs_a_warning_without_a_traceback(runtime, caplog):
    async def lose_connection(runtime):
        async with runtime.create_session() as session:
            await session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    await run_job_once(runtime, lose_connection)
    assert [(record.levelname, record.exc_info) for record in caplog.records] == [("WARNING", None)]


async def test_unexpected_job_error_logs_its_traceback(runtime, caplog):
    async def fail(runtime):
        raise KeyError("missing")

    await run_job_once(runtime, fail)
    assert [record.exc_info[0] for record in caplog.records] == [KeyError]
