"""Celery tasks of the AI features."""
