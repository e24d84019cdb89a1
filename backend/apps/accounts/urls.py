from django.urls import path

from apps.accounts.views import account, auth
from apps.accounts.views.magic_link_page import render_magic_link_page

urlpatterns = [
    path("auth/signup", auth.SignUpView.as_view()),
    path("auth/login", auth.SignInView.as_view()),
    path("auth/logout", auth.SignOutView.as_view()),
    path("auth/magic-link", auth.MagicLinkView.as_view()),
    path("auth/magic-link/redeem", auth.RedeemMagicLinkView.as_view()),
    path("account", account.AccountView.as_view()),
    path("account/verify-email", account.VerifyEmailView.as_view()),
    path("account/verify-email/resend", account.ResendVerificationView.as_view()),
    path("account/password", account.ChangePasswordView.as_view()),
    path("account/delete", account.DeleteAccountView.as_view()),
    path("magic-link", render_magic_link_page, name="magic-link-page"),
]
