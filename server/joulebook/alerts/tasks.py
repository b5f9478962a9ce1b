from celery import shared_task

from joulebook.alerts.delivery import deliver_due_alerts, email_unacknowledged_alerts


@shared_task
def deliver_alerts() -> None:
    deliver_due_alerts()


@shared_task
def email_alerts() -> None:
    email_unacknowledged_alerts()
