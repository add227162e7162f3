"""Throwaway PostgreSQL, Redis and production processes on loopback, for faults and benchmarks."""
