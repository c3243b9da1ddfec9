"""The Celery application.

A task finds its due work in PostgreSQL and takes no arguments, so a lost queue message delays work
and never loses it. The API never talks to Redis.
"""

from collections.abc import Callable
from datetime import timedelta

from celery import Celery

celery_app = Celery("jualan")

Task = Callable[[], None]


def schedule_task(interval: timedelta) -> Callable[[Task], Task]:
    """Return a decorator that makes the scheduler run a function every `interval`."""

    def register_task(function: Task) -> Task:
        task = celery_app.task(function)
        celery_app.conf.beat_schedule[task.name] = {
            "task": task.name,
            "schedule": interval,
            # A run that waits in the queue longer than this is superseded by a later one.
            "options": {"expires": 2 * interval.total_seconds()},
        }
        return function

    return register_task
