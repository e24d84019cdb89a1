"""One learner with data of every kind, and the values that make a request to each API operation succeed."""

from uuid import uuid4

from apps.accounts.tests.helpers import get_emailed_token, post_magic_link
from apps.learners.tests.helpers import create_invite_code, create_link_code
from test.actors import create_actor_clients
from test.factories import PASSWORD, ImageFactory, LearnerFactory
from test.photos import build_photo_file
from test.routine_factories import DraftFactory, RoutineFactory
from test.schedule_api import ScheduleApi, build_card, build_completion


class Scenario:
    def __init__(self):
        self.learner = learner = LearnerFactory()
        self.clients = create_actor_clients(learner)
        self.co_caregiver = learner.memberships.get(role="co").user
        self.image = ImageFactory(learner=learner)
        self.routine = RoutineFactory(learner=learner, reward_image=self.image)
        self.draft = DraftFactory(learner=learner)

        api = ScheduleApi(self.clients["owner"], learner)
        self.entry = api.schedule_routine(self.routine, repeat_days=[1, 2, 3, 4, 5, 6, 7])
        api.add_card(self.routine)
        api.check_cards(api.schedule_routine(RoutineFactory(learner=learner, card_count=1)), [0])

        self.invite_code = create_invite_code(api.client, learner)
        self.link_code = create_link_code(api.client, learner)
        post_magic_link(learner.owner.email)
        self.magic_link_token = get_emailed_token()

    def get_path_parameters(self, path_template):
        id_by_resource = {
            "learners": self.learner.id,
            "images": self.image.id,
            "routines": self.draft.id,
            "schedule": self.entry["id"],
            "repeat-rules": self.entry["repeat_rule_id"],
        }
        parameters = {"id": id_by_resource.get(path_template.split("/")[1]), "user_id": self.co_caregiver.id}
        return {name: str(value) for name, value in parameters.items() if f"{{{name}}}" in path_template}

    def get_query(self):
        return {"learner_id": str(self.learner.id), "date": self.entry["date"]}

    def build_body(self, operation_id):
        """Return None for an operation without a request body."""
        new_id = str(uuid4())
        learner_id = str(self.learner.id)
        email = self.learner.owner.email
        routine_fields = {"title": "Bedtime", "reward": {"text": "Story"}}
        return {
            "signUp": {"email": "new@example.com", "password": PASSWORD, "display_name": "Sam"},
            "signIn": {"email": email, "password": PASSWORD},
            "requestMagicLink": {"email": email},
            "redeemMagicLink": {"token": self.magic_link_token},
            "verifyEmail": {"code": "123456"},
            "updateAccount": {"display_name": "Sam"},
            "changePassword": {"current_password": PASSWORD, "new_password": "another-long-password"},
            "deleteAccount": {"confirmation": "DELETE"},
            "createLearner": {"id": new_id, "nickname": "Pip", "avatar": "star", "time_zone": "UTC"},
            "updateLearner": {"avatar": "star", "time_zone": "UTC"},
            "createInvite": {"learner_id": learner_id},
            "joinByCode": {"code": self.invite_code},
            "createLink": {"learner_id": learner_id},
            "claimLink": {"code": self.link_code, "device_id": "device-2"},
            "reportDeviceStatus": {"has_voice": True},
            "acknowledgeNotifications": {"ids": [new_id]},
            "registerPushToken": {"token": "push-token", "platform": "ios"},
            "uploadImage": {"id": new_id, "learner_id": learner_id, "file": build_photo_file()},
            "createRoutine": {"id": new_id, "learner_id": learner_id, "situation_text": "", **routine_fields},
            "saveRoutine": {"expected_version": 1, "cards": [build_card()], **routine_fields},
            "approveRoutine": {"expected_version": 1},
            "suggestStep": {"card_id": new_id, "card_texts": []},
            "suggestSymbols": {"text": "Wash face"},
            "createScheduleEntry": {"id": new_id, "routine_id": str(self.routine.id), "date": self.entry["date"]},
            "updateScheduleEntry": {"start_time": "07:30"},
            "skipCard": {"card_id": self.entry["snapshot"]["cards"][0]["id"]},
            "uploadCompletions": {"completions": [build_completion(self.entry)]},
        }.get(operation_id)
