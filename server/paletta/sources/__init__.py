"""Adapters that download and validate the official lists."""
