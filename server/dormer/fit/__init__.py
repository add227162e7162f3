"""The lifestyle model: encodes notes and listings, scores their fit and explains it."""
