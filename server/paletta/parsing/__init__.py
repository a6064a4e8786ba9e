"""Pure functions that read the official Italian text."""
