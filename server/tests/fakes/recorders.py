"""In-memory adapters that record their calls."""

from collections import namedtuple

import socketio

from ataba.adapters.events import EventPublisher

PublishedEvent = namedtuple("PublishedEvent", "name payload user_ids")
EnqueuedTask = namedtuple("EnqueuedTask", "name arguments")
SentPush = namedtuple("SentPush", "user_id title body data")


class RecordingCodeSender:
    def __init__(self):
        self.codes_by_recipient = {}
        self.error = None

    def send_code(self, recipient, code, language):
        if self.error:
            raise self.error
        self.codes_by_recipient[recipient] = code


class RecordingPushSender:
    def __init__(self):
        self.pushes = []
        self.error = None

    def send(self, user_id, title, body, data):
        if self.error:
            raise self.error
        self.pushes.append(SentPush(user_id, title, body, data))


class RecordingTaskQueue:
    def __init__(self):
        self.tasks = []

    def enqueue_task(self, task_name, *arguments):
        self.tasks.append(EnqueuedTask(task_name, arguments))


class RecordingEventPublisher(EventPublisher):
    """Also delivers each event to the socket test clients of this process."""

    def __init__(self, client_manager=None):
        super().__init__(client_manager or socketio.Manager())
        self.events = []

    def publish_event(self, event_name, payload, user_ids):
        self.events.append(PublishedEvent(event_name, payload, set(user_ids)))
        super().publish_event(event_name, payload, user_ids)

    def list_payloads(self, event_name, user_id):
        return [
            event.payload for event in self.events if event.name == event_name and user_id in event.user_ids
        ]
