"""The push and pull requests of the app's sync."""

RECOMMENDATION = {
    "why_it_fits": "A quiet study of parents and their grown children.",
    "influences": ["Make Way for Tomorrow"],
    "movement": "Shōshimin-eiga",
    "connection": "",
}


def build_timestamp(minute):
    return f"2026-03-01T10:{minute:02}:00.000Z"


def build_version(minute=0, **fields):
    """Return the body of a PUT for an edit that was made at 10:`minute`."""
    return {
        "title": "Tokyo Story",
        "year": 1953,
        "director": "Yasujirō Ozu",
        "poster_path": "/tokyo-story.jpg",
        "status": "to_watch",
        "added_at": build_timestamp(0),
        "updated_at": build_timestamp(minute),
        "deleted": False,
        **fields,
    }


def push_item(client, film_id=1, **fields):
    return client.put(f"/watchlist/{film_id}", build_version(**fields))


def pull_page(client, since=0):
    response = client.get("/watchlist", {"since": since})
    assert response.status_code == 200
    return response.json()


def pull_film_ids(client, since=0):
    return [item["film_id"] for item in pull_page(client, since)["items"]]
