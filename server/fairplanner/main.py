import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from fairplanner.accounts import router as accounts
from fairplanner.accounts import sign_in_router as sign_in
from fairplanner.api_docs.page import API_DESCRIPTION, add_api_page
from fairplanner.api_docs.tags import OPENAPI_TAGS
from fairplanner.assessments import router as assessments
from fairplanner.candidates import router as candidates
from fairplanner.change_feed import router as change_feed
from fairplanner.change_feed.broadcaster import FeedBroadcaster, run_broadcaster
from fairplanner.change_feed.fair_states import FairStateReader
from fairplanner.core.database import Database
from fairplanner.core.schemas import ErrorResponse
from fairplanner.core.settings import Settings
from fairplanner.exhibitors import list_router as exhibitor_lists
from fairplanner.exhibitors import router as exhibitors
from fairplanner.fairs import router as fairs
from fairplanner.favorites import router as favorites
from fairplanner.feedback import router as feedback
from fairplanner.floor_plans import router as floor_plans
from fairplanner.http import health
from fairplanner.http.back_office import mount_back_office
from fairplanner.http.body_limit import BodyLimitMiddleware
from fairplanner.http.cache_control import NoStoreMiddleware
from fairplanner.http.error_handlers import register_error_handlers
from fairplanner.http.request_log import RequestLogMiddleware
from fairplanner.interviews import router as interviews
from fairplanner.invites import admin_router as invites_admin
from fairplanner.invites import router as invites
from fairplanner.logos import router as logos
from fairplanner.mail.outcomes import OutcomeWatcher
from fairplanner.mail.sender import run_mail_delivery
from fairplanner.media import router as media
from fairplanner.memberships import router as memberships
from fairplanner.notes import router as notes
from fairplanner.notification_reads import router as notification_reads
from fairplanner.notifications import router as notifications
from fairplanner.recruiters import router as recruiters
from fairplanner.scheduler.jobs import run_scheduler
from fairplanner.statistics import router as statistics
from fairplanner.sync.loading_cache import LoadingCache
from fairplanner.sync.response_cache import GZIP_LEVEL, MAX_CACHE_BYTES, ResponseCache
from fairplanner.tips import router as tips
from fairplanner.visits import router as visits

# A smaller body fits in one packet anyway.
MIN_GZIP_BYTES = 1400
# With the default of 700, the collector runs during most requests and soon scans every stream.
GC_ALLOCATION_THRESHOLD = 20_000

# Routes are matched in this order, so the most frequent come first.
ROUTERS = [
    change_feed.router,
    exhibitors.router,
    floor_plans.router,
    tips.router,
    logos.router,
    health.router,
    fairs.router,
    sign_in.router,
    accounts.router,
    favorites.router,
    notes.router,
    visits.router,
    notification_reads.router,
    media.router,
    invites.router,
    candidates.router,
    assessments.router,
    interviews.router,
    feedback.router,
    fairs.admin_router,
    exhibitor_lists.admin_router,
    exhibitors.admin_router,
    floor_plans.admin_router,
    tips.admin_router,
    recruiters.admin_router,
    invites_admin.router,
    memberships.admin_router,
    notifications.admin_router,
    statistics.admin_router,
    feedback.admin_router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Keeps the objects created at startup out of full collections, which pause every request.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    try:
        async with (
            run_broadcaster(app.state.settings.database_url, app.state.feed_broadcaster),
            run_scheduler(app.state.database),
            run_mail_delivery(app.state.settings, app.state.outcome_watcher),
        ):
            yield
    finally:
        await app.state.database.close()


def create_api() -> FastAPI:
    """Return the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Teacher Fair Planner API",
        version=version("fairplanner"),
        description=API_DESCRIPTION,
        openapi_tags=OPENAPI_TAGS,
        docs=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            503: {"model": ErrorResponse, "description": "A service is down. Try again."},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    add_api_page(app)
    register_error_handlers(app)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    """Return the application. `settings` defaults to the environment's."""
    settings = settings or Settings()
    app = create_api()
    app.state.settings = settings
    app.state.database = Database(settings.database_url)
    app.state.outcome_watcher = OutcomeWatcher(app.state.database)
    app.state.response_cache = ResponseCache()
    app.state.image_cache = LoadingCache[bytes](MAX_CACHE_BYTES, get_size=len)
    app.state.fair_state_reader = FairStateReader(app.state.database)
    app.state.feed_broadcaster = FeedBroadcaster(app.state.database, app.state.fair_state_reader)
    if settings.back_office_directory:
        mount_back_office(app, settings.back_office_directory)

    # The last one added is the outermost.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_GZIP_BYTES, compresslevel=GZIP_LEVEL)
    if settings.cors_origins:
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
