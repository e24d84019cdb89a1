def test_api_responses_are_not_cacheable(owner_client):
    assert owner_client.get("/learners")["Cache-Control"] == "no-store"
