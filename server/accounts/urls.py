from django.urls import path

from accounts.views import AccountView, SignInCodeView, SignOutView, VerificationView

urlpatterns = [
    path("auth/code", SignInCodeView.as_view()),
    path("auth/verify", VerificationView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
    path("account", AccountView.as_view()),
]
