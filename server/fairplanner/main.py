from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi_offline import FastAPIOffline

from fairplanner.api_docs.tags import OPENAPI_TAGS
from fairplanner.auth import router as auth
from fairplanner.core import health
from fairplanner.core.body_limit import BodyLimitMiddleware
from fairplanner.core.database import Database
from fairplanner.core.error_handlers import register_error_handlers
from fairplanner.core.request_log import RequestLogMiddleware
from fairplanner.core.response_cache import ResponseCache
from fairplanner.core.schemas import ErrorResponse
from fairplanner.core.settings import Settings
from fairplanner.exhibitors import router as exhibitors
from fairplanner.fairs import router as fairs
from fairplanner.favorites import router as favorites
from fairplanner.floor_plans import router as floor_plans
from fairplanner.media import router as media
from fairplanner.notes import router as notes
from fairplanner.statistics import router as statistics
from fairplanner.users import router as users
from fairplanner.visits import router as visits

ROUTERS = [
    health.router,
    fairs.router,
    auth.router,
    users.router,
    favorites.router,
    notes.router,
    visits.router,
    exhibitors.router,
    floor_plans.router,
    media.router,
    fairs.admin_router,
    exhibitors.admin_router,
    floor_plans.admin_router,
    statistics.admin_router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    try:
        yield
    finally:
        await app.state.database.close()


def create_api() -> FastAPI:
    """Return the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPIOffline(
        title="Teacher Fair Planner API",
        version=version("fairplanner"),
        openapi_tags=OPENAPI_TAGS,
        redoc_url=None,
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            503: {"model": ErrorResponse, "description": "A service is down. Try again."},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    """Return the application. `settings` defaults to the environment's."""
    settings = settings or Settings()
    app = create_api()
    app.state.settings = settings
    app.state.database = Database(settings.database_url)
    app.state.response_cache = ResponseCache()

    # The last one added is the outermost.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Retry-After", "X-Request-ID"],
    )
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
    return app
