import httpx2


class MockTmdbServer:
    """Answers each path with its handler, and any other path with status 404."""

    def __init__(self):
        self.handlers_by_path = {}
        self.requests = []
        self.backoff_delays = []

    def set_response(self, path, status=200, **content):
        async def respond():
            return httpx2.Response(status, **content)

        self.handlers_by_path[path] = respond

    async def handle_request(self, request):
        self.requests.append(request)
        handler = self.handlers_by_path.get(request.url.path)
        return await handler() if handler else httpx2.Response(404, json={"status_code": 34})

    async def record_delay(self, seconds):
        self.backoff_delays.append(seconds)


def build_movie_row(**fields):
    return {
        "id": 1,
        "title": "Tokyo Story",
        "original_title": "東京物語",
        "release_date": "1953-11-03",
        "vote_count": 1200,
        **fields,
    }


def build_movie_body(*, providers=None, **fields):
    return {
        **build_movie_row(),
        "runtime": 137,
        "poster_path": "/poster.jpg",
        "backdrop_path": "/backdrop.jpg",
        "vote_average": 8.2,
        "credits": {"crew": [{"id": 10, "name": "Yasujirō Ozu", "job": "Director"}]},
        "alternative_titles": {"titles": []},
        "release_dates": {"results": []},
        "watch/providers": {"results": providers or {}},
        **fields,
    }


def build_provider_row(name, priority=1):
    return {"provider_name": name, "display_priority": priority}
