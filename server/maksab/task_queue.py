from typing import Any

from celery import Celery, Task
from flask import Flask

from maksab.config import Config

TASK_MODULES = ("maksab.auth.tasks", "maksab.ai.tasks")


def create_celery(app: Flask, config: Config) -> Celery:
    """Create the Celery application that `shared_task` functions bind to. Tasks run in `app`'s context."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery("maksab", task_cls=AppContextTask, broker=config.redis_url, include=TASK_MODULES)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{config.redis_key_prefix}:",
            "visibility_timeout": config.task_visibility_timeout_seconds,
            "socket_connect_timeout": 2,
            "socket_timeout": 5,
            # A request that enqueues a task fails at once while Redis is down. The worker keeps reconnecting.
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        task_ignore_result=True,
        # A task whose worker dies is delivered again, so every task must be safe to repeat.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_cancel_long_running_tasks_on_connection_loss=False,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    celery.set_default()
    return celery
