"""Gunicorn's settings. The API process neither fetches nor schedules."""

import os

from dotenv import load_dotenv

load_dotenv()

wsgi_app = "paletta.app:create_app()"
bind = f"{os.environ.get('BIND_ADDRESS') or '0.0.0.0'}:{os.environ.get('PORT') or 8000}"
workers = int(os.environ.get("WEB_CONCURRENCY") or 2)
# A threaded worker keeps connections alive, and is not blocked by a client that sends nothing.
worker_class = "gthread"
threads = 4
# A wrong setting then stops the master with one line, instead of failing each worker.
preload_app = True
control_socket_disable = True
