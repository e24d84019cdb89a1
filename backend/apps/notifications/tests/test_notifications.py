from unittest.mock import patch

from apps.notifications.models import Notification, PushToken
from apps.notifications.push_sender import WebSocketPushSender
from apps.notifications.services import notify_members
from test.factories import LearnerFactory


def send_notifications(learner, titles):
    for title in titles:
        notify_members(learner=learner, title=title, body="Good morning")


def list_titles(client):
    return [notification["title"] for notification in client.get("/notifications").json()]


def test_each_member_is_pushed_once_after_commit(owner, co_caregiver, learner, django_capture_on_commit_callbacks):
    with patch.object(WebSocketPushSender, "notify") as notify, django_capture_on_commit_callbacks(execute=True):
        send_notifications(learner, ["a"])
        notify.assert_not_called()

    assert sorted(call.args[0] for call in notify.call_args_list) == sorted([owner.id, co_caregiver.id])


def test_only_members_list_a_notification(co_caregiver_client, non_member_client, learner):
    send_notifications(learner, ["a"])

    assert (list_titles(co_caregiver_client), list_titles(non_member_client)) == (["a"], [])


def test_list_holds_the_newest_20_of_all_learners(owner, owner_client, learner):
    send_notifications(learner, ["old"] * 20)
    send_notifications(LearnerFactory(owner=owner), ["new"])

    assert list_titles(owner_client) == ["new"] + ["old"] * 19


def test_at_most_20_notifications_are_stored_per_membership(learner):
    send_notifications(learner, ["old"] + ["new"] * 20)

    assert list(Notification.objects.values_list("title", flat=True)) == ["new"] * 20


def test_acknowledgement_covers_older_notifications_but_not_newer_ones(owner_client, learner):
    send_notifications(learner, ["a", "b", "c"])

    owner_client.post("/notifications/acknowledge", {"ids": [Notification.objects.get(title="b").id]})

    assert list_titles(owner_client) == ["c"]


def test_acknowledgement_does_not_affect_another_member(owner_client, co_caregiver_client, learner):
    send_notifications(learner, ["a"])

    owner_client.post("/notifications/acknowledge", {"ids": Notification.objects.values_list("id", flat=True)})

    assert (list_titles(owner_client), list_titles(co_caregiver_client)) == ([], ["a"])


def test_removed_member_loses_the_learners_notifications(owner_client, co_caregiver, co_caregiver_client, learner):
    send_notifications(learner, ["a"])

    owner_client.delete(f"/learners/{learner.id}/members/{co_caregiver.id}")

    assert list_titles(co_caregiver_client) == []


def test_new_push_token_replaces_the_previous_one(owner_client):
    owner_client.post("/push-tokens", {"token": "first", "platform": "ios"})
    owner_client.post("/push-tokens", {"token": "second", "platform": "ios"})

    assert list(PushToken.objects.values_list("token", "platform")) == [("second", "ios")]


def test_sign_out_deletes_the_push_token(owner_client):
    assert owner_client.post("/push-tokens", {"token": "first", "platform": "android"}).status_code == 204

    owner_client.post("/auth/logout")

    assert not PushToken.objects.exists()
