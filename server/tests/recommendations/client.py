PROMPT = "slow, quiet Japanese family drama"


def post_search(client, **fields):
    return client.post("/search", {"prompt": PROMPT, "region": "US", **fields})


def get_titles(response):
    assert response.status_code == 200, response.json()
    return [item["film"]["title"] for item in response.json()["items"]]


def get_search_count(client):
    return client.get("/usage").json()["search_count"]
