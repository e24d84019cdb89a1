from django.apps import AppConfig


class LearnersConfig(AppConfig):
    name = "apps.learners"

    def ready(self) -> None:
        from apps.learners import receivers  # noqa: F401
