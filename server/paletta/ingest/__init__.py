"""Stores downloaded lists and tracks their changes."""
