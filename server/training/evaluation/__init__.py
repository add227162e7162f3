"""Ranking quality on model-labelled notes and descriptions. Needs no training package."""
