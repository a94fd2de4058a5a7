from django.urls import path, re_path

from films.views import FilmView, ImageView

urlpatterns = [
    path("films/<int:film_id>", FilmView.as_view()),
    re_path(r"^images/(?P<size>\w+)/(?P<file_name>[\w.-]+)$", ImageView.as_view()),
]
