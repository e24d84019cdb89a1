from django.urls import path

from apps.learners.views import devices, learners, members

urlpatterns = [
    path("learners/<uuid:pk>", learners.LearnerView.as_view()),
    path("learners/<uuid:pk>/members", members.MemberListView.as_view()),
    path("learners/<uuid:pk>/members/<uuid:user_id>", members.MemberView.as_view()),
    path("learners/<uuid:pk>/device", devices.LearnerDeviceView.as_view()),
    path("invites", members.CreateInviteView.as_view()),
    path("invites/join", members.JoinByCodeView.as_view()),
    path("links", devices.CreateLinkView.as_view()),
    path("links/claim", devices.ClaimLinkView.as_view()),
    path("device/status", devices.DeviceStatusView.as_view()),
]
