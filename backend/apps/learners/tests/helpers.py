from rest_framework.test import APIClient


def create_invite_code(client, learner):
    return client.post("/invites", {"learner_id": learner.id}).json()["code"]


def create_link_code(client, learner):
    return client.post("/links", {"learner_id": learner.id}).json()["code"]


def post_join(client, code):
    return client.post("/invites/join", {"code": code})


def post_claim(code, device_id="device-2"):
    return APIClient().post("/links/claim", {"code": code, "device_id": device_id})
