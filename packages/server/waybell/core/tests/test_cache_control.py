def test_api_responses_must_not_be_stored(api_client):
    assert api_client.get("/me").headers["Cache-Control"] == "no-store"
