"""gunicorn reads this file from the working directory. HOST, PORT and WEB_CONCURRENCY apply."""

import os

wsgi_app = "dormer.wsgi:app"
bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"
worker_class = "gevent"
# Sockets count against this limit, and at the limit HTTP requests wait too.
worker_connections = 4000
# Open sockets hold every shutdown for this long. It covers the slowest outbound request.
graceful_timeout = 12
