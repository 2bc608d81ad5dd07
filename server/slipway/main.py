import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from slipway.core.error_handlers import ErrorResponse, add_error_handlers
from slipway.core.runtime import Adapters, Runtime
from slipway.core.scheduler import JobScheduler
from slipway.core.settings import Settings
from slipway.jobs import JOBS
from slipway.routes import ROUTERS

# Routes that take photos set a larger `max_body_size` of their own.
MAX_BODY_BYTES = 256 * 1024


@asynccontextmanager
async def run_jobs(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    # Garbage collection would otherwise rescan the modules and schemas in the middle of a request.
    gc.freeze()
    scheduler = JobScheduler(runtime, JOBS)
    scheduler.start()
    yield
    await scheduler.stop()
    await runtime.engine.dispose()


def create_api() -> FastAPI:
    """The routes without a runtime, which is enough to describe them."""
    app = FastAPI(
        title="Slipway",
        version="1.0.0",
        lifespan=run_jobs,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
        docs=None,
    )
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.runtime = Runtime(settings, adapters)
    return app
