"""Listings: the stored properties, their import from feeds, reports and moderation."""
