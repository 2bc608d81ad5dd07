from slipway.core.scheduler import Job

JOBS: list[Job] = []
