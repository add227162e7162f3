"""Reads listing files: RESO JSON, and CSV with RESO names or common export headers."""
