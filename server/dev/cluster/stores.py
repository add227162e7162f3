"""Throwaway PostgreSQL and Redis servers, from the programs installed on this computer."""

import os
import shutil
import subprocess
from collections.abc import Sequence
from pathlib import Path

import psycopg
import redis

from dev.cluster.process import Process, find_free_port


def _find_postgres_directory() -> Path:
    # Debian keeps the server programs off PATH.
    debian_programs = sorted(Path("/usr/lib/postgresql").glob("*/bin/initdb"), reverse=True)
    initdb = shutil.which("initdb") or next(iter(debian_programs), None)
    if initdb is None:
        raise RuntimeError("initdb is not on PATH: install the PostgreSQL server")
    return Path(initdb).resolve().parent


def create_postgres(directory: Path, options: Sequence[str] = ()) -> tuple[Process, str]:
    """Return an unstarted server and its URL. `options` are settings such as "work_mem=64MB".

    Stop it with SIGINT (fast) or SIGQUIT (a crash): its children are in other process groups.
    """
    programs = _find_postgres_directory()
    data_directory = directory / "postgres"
    data_directory.mkdir()
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    if user:
        directory.chmod(0o755)
        shutil.chown(data_directory, user)
    initdb_options = ["--auth=trust", "--username=dormer", "--encoding=UTF8", "--no-sync"]
    subprocess.run(
        [programs / "initdb", *initdb_options, data_directory],
        cwd=directory,
        user=user,
        check=True,
        capture_output=True,
    )
    port = find_free_port()
    url = f"postgresql://dormer@127.0.0.1:{port}/postgres"

    def accepts_connections() -> bool:
        try:
            psycopg.connect(url).close()
        except psycopg.OperationalError:
            return False
        return True

    settings = [f"port={port}", "listen_addresses=127.0.0.1", "unix_socket_directories=", *options]
    command: list[str | Path] = [programs / "postgres", "-D", data_directory]
    command += [f"--{setting}" for setting in settings]
    log_path = directory / "postgres.log"
    return Process(command, directory, log_path, accepts_connections, user=user), url


def create_redis(directory: Path) -> tuple[Process, str]:
    """Return an unstarted server that keeps nothing on disk, and its URL."""
    port = find_free_port()
    url = f"redis://127.0.0.1:{port}"

    def answers_ping() -> bool:
        try:
            return bool(redis.Redis.from_url(url).ping())
        except redis.RedisError:
            return False

    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return Process(command, directory, directory / "redis.log", answers_ping), url
