"""Declares API routes. A request is guarded, validated, run and committed, in that order."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import wraps
from http import HTTPStatus
from typing import Any, TypeVar, get_type_hints
from uuid import UUID

from flask import Response, g, request
from flask_openapi3.openapi import OpenAPI
from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from dormer.core.database import db
from dormer.core.errors import Problem
from dormer.core.idempotency import run_once

API_PREFIX = "/api/v1"

# Raises unless the caller may use the route. Returns the caller's user id, if there is one.
Guard = Callable[[], UUID | None]
View = TypeVar("View", bound=Callable[..., BaseModel | None])


def allow_anyone() -> None:
    """The guard of a route that needs no session."""


@dataclass(frozen=True)
class Route:
    method: str
    rule: str
    view: Callable[..., BaseModel | None]
    guard: Guard
    status: HTTPStatus
    stores_response: bool


@dataclass(frozen=True)
class RouteDecorator:
    method: str
    routes: list[Route]

    def __call__(
        self,
        rule: str,
        *,
        guard: Guard,
        status: HTTPStatus = HTTPStatus.OK,
        stores_response: bool = True,
    ) -> Callable[[View], View]:
        """Pass `stores_response=False` if the request or response holds a secret.

        Idempotency-Key is then ignored, so the write must be safe to repeat.
        """

        def add_route(view: View) -> View:
            self.routes.append(Route(self.method, rule, view, guard, status, stores_response))
            return view

        return add_route


class Router:
    """Collects the routes of one module.

    A view's `path`, `query` and `body` annotations are its request schemas, and its return
    annotation is its response schema (None means 204).
    """

    def __init__(self, *included_routers: "Router") -> None:
        self.routes: list[Route] = [route for router in included_routers for route in router.routes]
        self.get = RouteDecorator("get", self.routes)
        self.post = RouteDecorator("post", self.routes)
        self.put = RouteDecorator("put", self.routes)
        self.patch = RouteDecorator("patch", self.routes)
        self.delete = RouteDecorator("delete", self.routes)


def _register_route(app: OpenAPI, route: Route) -> None:
    response_model = get_type_hints(route.view)["return"]
    has_body = response_model is not type(None)
    status = route.status if has_body else HTTPStatus.NO_CONTENT

    @wraps(route.view)
    def handle_request(**arguments: Any) -> Response:
        def run_view() -> str:
            result = route.view(**arguments)
            return "" if result is None else result.model_dump_json()

        key = request.headers.get("Idempotency-Key")
        if key and g.caller_id and route.stores_response and route.method != "get":
            body = run_once(g.caller_id, key, run_view)
        else:
            body = run_view()
        db.session.commit()
        return Response(body, status, {"Cache-Control": "no-store"}, mimetype="application/json")

    getattr(app, route.method)(
        API_PREFIX + route.rule,
        operation_id=to_camel(route.view.__name__),
        security=None if route.guard is allow_anyone else [{"bearer": []}],
        responses={status: response_model if has_body else None, 422: Problem, "default": Problem},
    )(handle_request)


def register_routers(app: OpenAPI, routers: Iterable[Router]) -> None:
    routes = [route for router in routers for route in router.routes]
    guards = {route.view.__name__: route.guard for route in routes}
    for route in routes:
        _register_route(app, route)

    @app.before_request
    def run_guard() -> None:
        if request.endpoint in guards and request.method != "OPTIONS":
            if request.method == "GET":
                # A read takes no lock and each of its statements has its own snapshot anyway, so
                # BEGIN and COMMIT would only be two more round trips.
                db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
            g.caller_id = guards[request.endpoint]()
