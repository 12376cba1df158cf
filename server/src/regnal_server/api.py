"""The routes and their OpenAPI description, without any configured service."""

from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from regnal_server.accounts.router import router as accounts_router
from regnal_server.auth.router import router as auth_router
from regnal_server.devices.router import router as devices_router
from regnal_server.errors import ErrorResponse, add_error_handlers
from regnal_server.health.router import router as health_router
from regnal_server.music.router import router as music_router
from regnal_server.pardons.router import router as pardons_router
from regnal_server.purchases.router import router as purchases_router
from regnal_server.reigns.router import router as reigns_router
from regnal_server.sentences.router import router as sentences_router
from regnal_server.state.router import router as state_router
from regnal_server.updates.router import router as updates_router
from regnal_server.warrants.router import router as warrants_router

# Requests are matched in this order, so the most frequent come first.
ROUTERS = (
    reigns_router,
    state_router,
    sentences_router,
    pardons_router,
    warrants_router,
    devices_router,
    auth_router,
    accounts_router,
    purchases_router,
    music_router,
    health_router,
    updates_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Regnal",
        version=version("regnal-server"),
        lifespan=lifespan,
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in ROUTERS:
        api.include_router(router)
    add_error_handlers(api)
    return api
