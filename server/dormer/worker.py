"""The production tasks: `celery -A dormer.worker worker` and `celery -A dormer.worker beat`."""

from celery import signals

from dormer.core.logs import configure_json_logs
from dormer.production.app import create_production_app

celery = create_production_app().extensions["celery"]

# A receiver of this signal stops Celery from installing its own log format.
signals.setup_logging.connect(lambda **_: configure_json_logs(), weak=False)
