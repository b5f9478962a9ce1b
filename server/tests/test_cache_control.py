def test_response_forbids_caching(client):
    assert client.get("/cars").headers["Cache-Control"] == "no-store"
