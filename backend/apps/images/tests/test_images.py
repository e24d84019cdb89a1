from io import BytesIO
from pathlib import Path
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from test.clients import create_device_client, get_error
from test.factories import DeviceLinkFactory, ImageFactory
from test.photos import build_photo_file
from test.routine_factories import DraftFactory, RoutineFactory


@pytest.fixture
def image(learner):
    return ImageFactory(learner=learner)


def post_image(client, learner, **overrides):
    body = {"id": uuid4(), "learner_id": learner.id, "file": build_photo_file(), **overrides}
    return client.post("/images", body, format="multipart")


def test_uploaded_photo_is_served_to_another_member(owner_client, co_caregiver_client, learner):
    image_id = post_image(owner_client, learner).json()["id"]

    response = co_caregiver_client.get(f"/images/{image_id}", headers={"Accept": "image/*"})

    assert response["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == (40, 20)


def test_shared_caches_may_not_store_a_photo(owner_client, image):
    assert owner_client.get(f"/images/{image.id}")["Cache-Control"].startswith("private,")


def test_repeated_upload_stores_one_file(owner_client, learner, media_root):
    image_id = uuid4()

    assert [post_image(owner_client, learner, id=image_id).status_code for _ in range(2)] == [201, 201]
    assert [path.name for path in media_root.rglob("*.jpg")] == [f"{image_id}.jpg"]


def test_upload_cannot_reuse_the_id_of_another_learners_photo(owner_client, learner):
    assert get_error(post_image(owner_client, learner, id=ImageFactory().id)) == (404, "not_found")


def test_non_image_gets_a_clear_error(owner_client, learner):
    response = post_image(owner_client, learner, file=SimpleUploadedFile("photo.jpg", b"plain text"))

    assert response.json()["fields"] == {"file": ["That file isn't a picture we can read. Choose a JPEG or PNG photo."]}


def test_size_limit_names_itself(owner_client, learner):
    response = post_image(owner_client, learner, file=SimpleUploadedFile("photo.jpg", bytes(10 * 1024 * 1024 + 1)))

    assert (*get_error(response), response.json()["message"]) == (
        413,
        "limit_exceeded",
        "A photo can be at most 10 MB.",
    )


def test_non_member_cannot_read_a_photo(non_member_client, image):
    assert get_error(non_member_client.get(f"/images/{image.id}")) == (404, "not_found")


@pytest.mark.parametrize(("routine_factory", "expected_status"), [(RoutineFactory, 200), (DraftFactory, 404)])
def test_linked_phone_reads_only_approved_photos(api, device_client, learner, image, routine_factory, expected_status):
    api.schedule_routine(routine_factory(learner=learner, reward_image=image))

    assert device_client.get(f"/images/{image.id}").status_code == expected_status


def test_another_learners_phone_cannot_read_an_approved_photo(api, learner, image):
    api.schedule_routine(RoutineFactory(learner=learner, reward_image=image))

    assert create_device_client(DeviceLinkFactory()).get(f"/images/{image.id}").status_code == 404


def test_file_is_deleted_only_when_the_deletion_commits(image, django_capture_on_commit_callbacks):
    path = Path(image.file.path)

    with django_capture_on_commit_callbacks(execute=True):
        image.delete()
        assert path.exists()

    assert not path.exists()
