"""The Celery application and its periodic tasks."""

import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("triple_bill")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

SCHEDULES_BY_TASK = {
    "recommendations.tasks.fail_timed_out_searches": crontab(),
    "recommendations.tasks.delete_expired_search_data": crontab(minute="*/10"),
    "accounts.tasks.delete_expired_credentials": crontab(minute="15"),
    "watchlist.tasks.refresh_saved_films": crontab(minute="45"),
    "films.tasks.delete_expired_film_data": crontab(hour="5", minute="0"),
}
app.conf.beat_schedule = {
    task: {"task": task, "schedule": schedule} for task, schedule in SCHEDULES_BY_TASK.items()
}
