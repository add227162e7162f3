"""The sample feed: invented homes in Chicago, in Seattle and on Cape Cod."""

from dev.sample_listings.feed import seed_sample_listings

__all__ = ["seed_sample_listings"]
