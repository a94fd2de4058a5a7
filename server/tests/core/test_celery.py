from config.celery import SCHEDULES_BY_TASK, app


def test_every_scheduled_task_exists():
    app.loader.import_default_modules()

    assert SCHEDULES_BY_TASK.keys() <= app.tasks.keys()
