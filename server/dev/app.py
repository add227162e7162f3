"""The product's app with development stand-ins handed in."""

from concurrent.futures import ThreadPoolExecutor

from flask import Flask
from flask_cors import CORS

from dev.address_policy import LoopbackAllowedPolicy
from dev.outbox import FakeMailer, FakePushSender, FakeSmsSender, Outbox, create_outbox_blueprint
from dev.sample_listings.photos import create_photo_blueprint
from dev.sample_listings.release import sample_commands
from dev.settings import DevSettings
from dormer.app import create_app
from dormer.core.services import Services, SystemClock
from dormer.fit.fallback import FallbackFitScorer
from dormer.fit.onnx_scorer import OnnxFitScorer

# The preview is served from another port of this computer.
PREVIEW_ORIGINS = r"^https?://(localhost|127\.0\.0\.1)(:\d+)?$"


def create_dev_app() -> Flask:
    outbox = Outbox()
    services = Services(
        sms_sender=FakeSmsSender(outbox),
        push_sender=FakePushSender(outbox),
        mailer=FakeMailer(outbox),
        # Seeding imports the sample feed, so that `--no-seed` leaves the database empty.
        listing_feed=None,
        fit_scorer=FallbackFitScorer(OnnxFitScorer(), ThreadPoolExecutor(4)),
        clock=SystemClock(),
        address_policy=LoopbackAllowedPolicy(),
        cpu_executor=ThreadPoolExecutor(2),
    )
    app = create_app(DevSettings(redis_url=None), services)
    app.register_blueprint(create_outbox_blueprint(outbox))
    app.register_blueprint(create_photo_blueprint())
    app.cli.add_command(sample_commands)
    CORS(app, origins=[PREVIEW_ORIGINS], max_age=600)
    return app
