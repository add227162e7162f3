"""Two API instances, a worker and beat, as production runs them."""

import os
import secrets
import signal
import subprocess
import sys
import tempfile
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from functools import partial
from pathlib import Path

import requests

from dev.cluster.process import Process, find_free_port
from dev.cluster.stores import create_postgres, create_redis

SERVER_DIRECTORY = Path(__file__).parents[2]
INSTANCE_COUNT = 2


def is_instance_ready(url: str) -> bool:
    try:
        return requests.get(f"{url}/health/ready", timeout=10).ok
    except requests.RequestException:
        return False


class Deployment:
    def __init__(
        self,
        directory: Path,
        environment: Mapping[str, str],
        wsgi_module: str,
        worker_module: str,
        postgres_options: Sequence[str],
    ) -> None:
        self.directory = directory
        self.postgres, self.database_url = create_postgres(directory, postgres_options)
        self.redis, self.redis_url = create_redis(directory)
        self.environment = {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "SECRET_KEY": secrets.token_urlsafe(),
            "GATEWAY_SECRET": secrets.token_urlsafe(),
            "SMS_GATEWAY_URL": f"http://127.0.0.1:{find_free_port()}",
            "SMTP_URL": f"smtp://127.0.0.1:{find_free_port()}",
            "MAIL_FROM": "no-reply@example.com",
            "FLASK_APP": wsgi_module,
            **environment,
        }
        addresses = [f"127.0.0.1:{find_free_port()}" for _ in range(INSTANCE_COUNT)]
        self.instance_urls = [f"http://{address}" for address in addresses]
        self.instances = [
            self._create_process(f"api-{index}", "gunicorn", "-b", address, f"{wsgi_module}:app")
            for index, address in enumerate(addresses)
        ]
        for instance, url in zip(self.instances, self.instance_urls, strict=True):
            instance.is_ready = partial(is_instance_ready, url)
        celery = ["celery", "--app", f"{worker_module}:celery"]
        self.worker = self._create_process("worker", *celery, "worker", "--concurrency=2")
        self.beat = self._create_process("beat", *celery, "beat")

    def _create_process(self, name: str, *arguments: str) -> Process:
        command = [sys.executable, "-m", *arguments]
        log_path = self.directory / f"{name}.log"
        return Process(command, SERVER_DIRECTORY, log_path, environment=self.environment)

    def run_flask(self, *arguments: str) -> str:
        """Run a `flask` command and return its output."""
        result = subprocess.run(
            [sys.executable, "-m", "flask", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **self.environment},
            capture_output=True,
            text=True,
            check=False,
        )
        if result.returncode != 0:
            raise RuntimeError(f"flask {' '.join(arguments)} failed:\n{result.stderr}")
        return result.stdout

    def start_stores(self) -> None:
        _start_processes([self.postgres, self.redis])

    def start_all(self) -> None:
        """Start whatever is not running, and wait until it is ready."""
        self.start_stores()
        _start_processes([*self.instances, self.worker, self.beat])

    def stop_all(self) -> None:
        for process in [self.beat, self.worker, *self.instances, self.redis]:
            process.stop()
        self.postgres.stop(signal.SIGQUIT)


def _start_processes(processes: Sequence[Process]) -> None:
    for process in processes:
        process.start()
    for process in processes:
        process.wait_until_ready()


@contextmanager
def create_deployment(
    environment: Mapping[str, str],
    wsgi_module: str = "dormer.wsgi",
    worker_module: str = "dormer.worker",
    postgres_options: Sequence[str] = (),
) -> Iterator[Deployment]:
    """Yield a deployment whose stores are running and migrated. `start_all` starts the rest."""
    with tempfile.TemporaryDirectory(prefix="dormer-") as directory:
        deployment = Deployment(
            Path(directory), environment, wsgi_module, worker_module, postgres_options
        )
        try:
            deployment.start_stores()
            deployment.run_flask("db", "upgrade")
            yield deployment
        finally:
            deployment.stop_all()
