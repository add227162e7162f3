"""Builds the bundled ZIP tables, sample locations and map tiles. See docs/map.md."""
