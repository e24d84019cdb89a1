from datetime import timedelta

import pytest
from django.core.files.storage import default_storage

from test.factories import ImageFactory
from test.schedule_api import ScheduleApi, build_card

# Files are deleted on commit.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def image(api, routine):
    """The photo of the routine's last card."""
    image = ImageFactory(learner=routine.learner)
    api.add_card(routine, image_id=image.id)
    return image


def has_file(image):
    return default_storage.exists(image.file.name)


def remove_card_photos(api, routine):
    api.edit_routine(routine, cards=[build_card()])


def test_removed_card_photo_is_deleted(api, routine, image):
    remove_card_photos(api, routine)

    assert not has_file(image)


def test_removed_reward_photo_is_deleted(api, draft, learner):
    image = ImageFactory(learner=learner)
    api.edit_routine(draft, reward={"text": "", "image_id": image.id})

    api.edit_routine(draft, reward={"text": ""})

    assert not has_file(image)


def test_photo_stays_while_another_routine_uses_it(api, routine, draft, image):
    api.edit_routine(draft, reward={"text": "", "image_id": image.id})

    remove_card_photos(api, routine)

    assert has_file(image)


def test_photo_stays_while_a_past_snapshot_uses_it(api, routine, image, clock):
    api.schedule_routine(routine)
    clock.shift(timedelta(days=60))

    remove_card_photos(api, routine)

    assert has_file(image)


@pytest.mark.parametrize("release_snapshot", [ScheduleApi.refresh_entry, ScheduleApi.cancel_entry])
def test_photo_is_deleted_with_its_last_snapshot(api, routine, image, release_snapshot):
    entry = api.schedule_routine(routine, repeat_days=[2])
    remove_card_photos(api, routine)

    release_snapshot(api, entry)

    assert not has_file(image)


@pytest.mark.parametrize(("date", "expects_file"), [("2027-01-11", True), ("2027-01-12", False)])
def test_archiving_keeps_photos_only_for_a_routine_with_history(api, routine, image, date, expects_file):
    api.schedule_routine(routine, date=date, repeat_days=[3])

    api.archive_routine(routine)

    assert has_file(image) is expects_file


@pytest.mark.parametrize(("age_days", "expects_file"), [(6, True), (8, False)])
def test_unattached_upload_is_kept_for_seven_days(api, routine, image, clock, age_days, expects_file):
    unattached_image = ImageFactory(learner=routine.learner)
    clock.shift(timedelta(days=age_days))

    api.edit_routine(routine)

    assert (has_file(unattached_image), has_file(image)) == (expects_file, True)


def test_linked_phone_reads_a_photo_only_after_its_routine_is_approved(api, device_client, draft):
    image = ImageFactory(learner=draft.learner)
    api.add_card(draft, image_id=image.id)
    api.schedule_routine(draft)
    status_before = device_client.get(f"/images/{image.id}").status_code

    api.approve_routine(draft)

    assert (status_before, device_client.get(f"/images/{image.id}").status_code) == (404, 200)


def test_referenced_photo_is_deleted_with_its_learner(api, learner, routine, image):
    api.schedule_routine(routine, repeat_days=[2])
    api.edit_routine(routine, reward={"text": "", "image_id": image.id})

    api.delete_resource(f"/learners/{learner.id}")

    assert not has_file(image)
