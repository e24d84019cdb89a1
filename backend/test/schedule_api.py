"""Requests to the routine and schedule endpoints.

The post_* and put_* methods return the response. The others assert success and return the parsed JSON.
"""

from uuid import uuid4

from django.utils import timezone


def parse_success(response):
    assert response.status_code == 200, response.content
    return response.json()


def build_card(text="New card", **overrides):
    return {"id": str(uuid4()), "text": text, "symbol_id": "dry-face", **overrides}


def build_completion(entry, card_index=0, **overrides):
    return {
        "id": str(uuid4()),
        "scheduled_id": entry["id"],
        "card_id": entry["snapshot"]["cards"][card_index]["id"],
        "checked_at": timezone.now().isoformat(),
        "undone": False,
        **overrides,
    }


def get_values(rows, key):
    return [row[key] for row in rows]


class ScheduleApi:
    def __init__(self, client, learner):
        self.client = client
        self.learner = learner

    def get_json(self, path, **query):
        return parse_success(self.client.get(path, {"learner_id": self.learner.id, **query}))

    def post_json(self, path, **body):
        return self.client.post(path, body)

    def get_routine(self, routine):
        return self.get_json(f"/routines/{routine.id}")

    def put_routine(self, routine, **changes):
        current = self.get_routine(routine)
        body = {**current, "expected_version": current["version"], **changes}
        return self.client.put(f"/routines/{routine.id}", body)

    def edit_routine(self, routine, **changes):
        return parse_success(self.put_routine(routine, **changes))

    def add_card(self, routine, **card_fields):
        return self.edit_routine(routine, cards=[*self.get_routine(routine)["cards"], build_card(**card_fields)])

    def approve_routine(self, routine):
        version = self.get_routine(routine)["version"]
        return parse_success(self.post_json(f"/routines/{routine.id}/approve", expected_version=version))

    def archive_routine(self, routine):
        self.delete_resource(f"/routines/{routine.id}")

    def delete_resource(self, path):
        response = self.client.delete(path)
        assert response.status_code == 204, response.content

    def post_entry(self, **fields):
        return self.post_json("/schedule", **{"id": uuid4(), "date": self.learner.get_today(), **fields})

    def schedule_routine(self, routine, **fields):
        return parse_success(self.post_entry(routine_id=routine.id, **fields))

    def reuse_entry(self, entry, **fields):
        return parse_success(self.post_entry(source_entry_id=entry["id"], **fields))

    def list_entries(self, date=None):
        return self.get_json("/schedule", date=date or self.learner.get_today())

    def get_entry(self, entry):
        return self.get_json(f"/schedule/{entry['id']}")

    def update_entry(self, entry, **changes):
        return parse_success(self.client.patch(f"/schedule/{entry['id']}", changes))

    def cancel_entry(self, entry):
        self.delete_resource(f"/schedule/{entry['id']}")

    def stop_repeating(self, entry):
        self.delete_resource(f"/repeat-rules/{entry['repeat_rule_id']}")

    def refresh_entry(self, entry):
        return parse_success(self.post_json(f"/schedule/{entry['id']}/refresh"))

    def start_entry(self, entry):
        return parse_success(self.post_json(f"/schedule/{entry['id']}/start"))

    def skip_card(self, entry, card_index):
        card_id = entry["snapshot"]["cards"][card_index]["id"]
        return parse_success(self.post_json(f"/schedule/{entry['id']}/skip", card_id=card_id))

    def upload_completions(self, *items):
        """Return each item's status."""
        return get_values(parse_success(self.post_json("/completions", completions=items))["results"], "status")

    def check_cards(self, entry, card_indexes):
        """Return the uploaded items."""
        items = [build_completion(entry, card_index) for card_index in card_indexes]
        assert "rejected" not in self.upload_completions(*items)
        return items

    def get_progress(self, entry):
        """Return the entry's (done_count, total_count) as the Progress screen shows it."""
        routines = [routine for day in self.get_json("/progress")["days"] for routine in day["routines"]]
        (routine,) = (routine for routine in routines if routine["entry_id"] == entry["id"])
        return routine["done_count"], routine["total_count"]
