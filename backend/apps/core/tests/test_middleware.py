from django.utils.module_loading import import_string


def test_api_responses_are_not_cacheable(owner_client):
    assert owner_client.get("/learners")["Cache-Control"] == "no-store"


def test_innermost_middleware_is_synchronous_only(settings):
    assert import_string(settings.MIDDLEWARE[-1]).async_capable is False
