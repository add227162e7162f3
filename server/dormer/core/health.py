"""Probes for a load balancer or process supervisor."""

from flask import Blueprint
from sqlalchemy import select

from dormer.core.database import db

blueprint = Blueprint("health", __name__, url_prefix="/health")


@blueprint.get("/live")
def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
def check_readiness() -> dict[str, str]:
    """Answer 503 while PostgreSQL is unreachable. Requests do not depend on Redis."""
    db.session.execute(select(1))
    return {"status": "ok"}
