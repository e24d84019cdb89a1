from typing import Any

from rest_framework import serializers

from apps.accounts.fields import EmailField, PasswordField
from apps.accounts.models import DISPLAY_NAME_MAX_LENGTH
from apps.core.fields import CodeField, TextField


class AccountSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    display_name = serializers.CharField()
    is_email_verified = serializers.BooleanField()
    has_password = serializers.BooleanField(source="has_usable_password")
    created_at = serializers.DateTimeField()


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    account = AccountSerializer()
    requires_security_review = serializers.BooleanField(source="account.requires_security_review")


class SignInSerializer(serializers.Serializer):
    email = EmailField()
    password = PasswordField()


class UpdateAccountSerializer(serializers.Serializer):
    display_name = TextField(max_length=DISPLAY_NAME_MAX_LENGTH)


class SignUpSerializer(SignInSerializer, UpdateAccountSerializer):
    pass


class MagicLinkSerializer(serializers.Serializer):
    email = EmailField()
    is_password_reset = serializers.BooleanField(default=False, help_text="The link then opens the new password form.")


class RedeemMagicLinkSerializer(serializers.Serializer):
    token = TextField(max_length=256, required=False)
    email = EmailField(required=False)
    code = CodeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if set(attrs) not in ({"token"}, {"email", "code"}):
            raise serializers.ValidationError("Send either token, or email and code.")
        return attrs


class VerifyEmailSerializer(serializers.Serializer):
    code = CodeField()


class ChangePasswordSerializer(serializers.Serializer):
    current_password = PasswordField(required=False, allow_blank=True)
    new_password = PasswordField()


class DeleteAccountSerializer(serializers.Serializer):
    confirmation = TextField()

    def validate_confirmation(self, confirmation: str) -> str:
        if confirmation != "DELETE":
            raise serializers.ValidationError("Type DELETE in capital letters to confirm.")
        return confirmation
