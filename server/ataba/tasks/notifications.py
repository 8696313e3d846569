from celery import Celery

from ataba.services.notifications import pushes, sending
from ataba.tasks import register_task


def register_tasks(celery: Celery) -> None:
    register_task(celery, pushes.ORDER_PUSH_TASK, sending.send_order_pushes)
    register_task(celery, pushes.REPLACEMENT_PUSH_TASK, sending.send_replacement_push)
    register_task(celery, pushes.UNASSIGNMENT_PUSH_TASK, sending.send_unassignment_push)
    register_task(celery, pushes.OFFER_PUSH_TASK, sending.send_offer_pushes)
    register_task(celery, pushes.MISSED_OFFERS_PUSH_TASK, sending.send_missed_offers_push)
    register_task(celery, pushes.MESSAGE_PUSH_TASK, sending.send_message_push)
