"""The app with its production services."""

import gc
from concurrent.futures import Executor, ThreadPoolExecutor

import gevent.monkey
import gevent.threadpool
from flask import Flask

from dormer.accounts.sockets import watch_revoked_sessions
from dormer.app import create_app
from dormer.core.logs import configure_json_logs
from dormer.core.outbound import AddressPolicy, PublicHttpsPolicy
from dormer.core.services import Services, SystemClock
from dormer.fit.fallback import FallbackFitScorer
from dormer.fit.onnx_scorer import OnnxFitScorer
from dormer.geo.zips import load_zip_index
from dormer.listings.files.file_feed import DirectoryListingFeed
from dormer.production.senders import Gateway, GatewayPushSender, GatewaySmsSender, SmtpMailer
from dormer.production.settings import ProductionSettings, load_settings

# At the default of 700, a request or a batch spends its time collecting objects that are in use.
GC_ALLOCATION_THRESHOLD = 50_000


def _is_gevent_worker() -> bool:
    """True under gunicorn; false under Celery and the `flask` command."""
    return bool(gevent.monkey.is_module_patched("socket"))


def _create_native_executor(thread_count: int) -> Executor:
    # In a patched process the standard executor runs greenlets, which would block every request.
    if _is_gevent_worker():
        return gevent.threadpool.ThreadPoolExecutor(thread_count)
    return ThreadPoolExecutor(thread_count)


def _create_services(settings: ProductionSettings, address_policy: AddressPolicy) -> Services:
    secret = settings.gateway_secret.get_secret_value()
    push_url = settings.push_gateway_url
    directory = settings.listing_directory
    return Services(
        sms_sender=GatewaySmsSender(Gateway(str(settings.sms_gateway_url), secret)),
        push_sender=GatewayPushSender(Gateway(str(push_url), secret) if push_url else None),
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        listing_feed=DirectoryListingFeed(directory) if directory else None,
        fit_scorer=FallbackFitScorer(OnnxFitScorer(), _create_native_executor(4)),
        clock=SystemClock(),
        address_policy=address_policy,
        cpu_executor=_create_native_executor(2),
    )


def create_production_app(address_policy: AddressPolicy | None = None) -> Flask:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    configure_json_logs()
    settings = load_settings()
    services = _create_services(settings, address_policy or PublicHttpsPolicy())
    app = create_app(settings, services, "gevent" if _is_gevent_worker() else "threading")
    if _is_gevent_worker():
        gevent.spawn(watch_revoked_sessions, app)
        # Otherwise the first request would load it.
        load_zip_index()
    # Keeps full garbage collections, which pause every request, from walking the ZIP table and the
    # imported modules.
    gc.freeze()
    return app
