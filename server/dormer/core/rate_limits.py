"""Rate limits, shared between instances through Redis."""

import logging
import math
import time

from flask import current_app
from limits import RateLimitItem, parse_many
from limits.errors import StorageError
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import MovingWindowRateLimiter

from dormer.core.errors import RateLimitedError

logger = logging.getLogger(__name__)


class RateLimiter:
    """Counts in Redis, and in this process while Redis is absent or unreachable."""

    def __init__(self, redis_url: str | None) -> None:
        self._local = MovingWindowRateLimiter(MemoryStorage())
        self._shared = self._local
        if redis_url:
            storage = RedisStorage(redis_url, wrap_exceptions=True, socket_timeout=1)
            self._shared = MovingWindowRateLimiter(storage)

    def record_hit(self, limit: RateLimitItem, keys: list[str]) -> int:
        """Return 0 if the hit is allowed, else the seconds until one will be."""
        try:
            return _record_hit(self._shared, limit, keys)
        except StorageError:
            logger.warning("Redis is unreachable; rate limits count per process")
            return _record_hit(self._local, limit, keys)


def _record_hit(limiter: MovingWindowRateLimiter, limit: RateLimitItem, keys: list[str]) -> int:
    if limiter.hit(limit, *keys):
        return 0
    return max(1, math.ceil(limiter.get_window_stats(limit, *keys).reset_time - time.time()))


def enforce_rate_limit(limits: str, action: str, subject: object) -> None:
    """Count one `action` of `subject` against `limits`, such as "5/minute;30/hour"."""
    limiter: RateLimiter = current_app.extensions["rate_limiter"]
    for limit in parse_many(limits):
        if retry_after_seconds := limiter.record_hit(limit, [action, str(subject)]):
            raise RateLimitedError(
                "rate_limited",
                f"{action} is limited to {limit}",
                parameters={"retryAfterSeconds": retry_after_seconds},
            )
