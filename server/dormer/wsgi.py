"""The production API: `gunicorn dormer.wsgi:app`, and `flask --app dormer.wsgi` for commands."""

from dormer.production.app import create_production_app

app = create_production_app()
