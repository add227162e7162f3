"""The production app, allowed to deliver CRM events to the tests' loopback receiver."""

from dev.address_policy import LoopbackAllowedPolicy
from dormer.production.app import create_production_app

app = create_production_app(LoopbackAllowedPolicy())
celery = app.extensions["celery"]
