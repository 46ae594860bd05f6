from celery import Celery

app = Celery("mantenha")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
