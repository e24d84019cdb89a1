from django.urls import path

from apps.schedules.views import completions, entries, history, progress, repeat_rules, sync

urlpatterns = [
    path("learners", progress.LearnerListView.as_view()),
    path("progress", progress.ProgressView.as_view()),
    path("schedule", entries.ScheduleView.as_view()),
    path("schedule/history", history.HistoryView.as_view()),
    path("schedule/<uuid:pk>", entries.ScheduleEntryView.as_view()),
    path("schedule/<uuid:pk>/start", entries.StartEntryView.as_view()),
    path("schedule/<uuid:pk>/refresh", entries.RefreshEntryView.as_view()),
    path("schedule/<uuid:pk>/skip", entries.SkipCardView.as_view()),
    path("repeat-rules", repeat_rules.RepeatRuleListView.as_view()),
    path("repeat-rules/<uuid:pk>", repeat_rules.RepeatRuleDetailView.as_view()),
    path("completions", completions.CompletionsView.as_view()),
    path("sync", sync.SyncView.as_view()),
]
