"""The development entry point: `python -m dev`, and `flask --app dev` for commands."""

from dev.app import create_dev_app as create_app

__all__ = ["create_app"]
