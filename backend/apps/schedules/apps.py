from django.apps import AppConfig

from apps.routines.signals import routine_archived, routine_edited


class SchedulesConfig(AppConfig):
    name = "apps.schedules"

    def ready(self) -> None:
        # Models cannot be imported before the app registry is loaded.
        from apps.schedules import receivers

        routine_edited.connect(receivers.handle_routine_edited)
        routine_archived.connect(receivers.handle_routine_archived)
