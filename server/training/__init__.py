"""Trains and evaluates the lifestyle model. See docs/lifestyle-model.md."""
