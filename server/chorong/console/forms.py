from typing import Any

from allauth.account.adapter import get_adapter
from django import forms
from django.contrib.admin.forms import AdminAuthenticationForm

from chorong.accounts.models import User, normalize_email, validate_plain_email
from chorong.clinics.models import Specialty
from chorong.common.roles import Role


class OperatorLoginForm(AdminAuthenticationForm):
    """Authenticates through allauth, which limits failed attempts per address and per IP."""

    def clean(self) -> dict[str, Any]:
        if not self.errors:
            self.user_cache = get_adapter().authenticate(
                self.request,
                email=self.cleaned_data["username"],
                password=self.cleaned_data["password"],
            )
            if self.user_cache is None:
                raise self.get_invalid_login_error()
            self.confirm_login_allowed(self.user_cache)
        return self.cleaned_data


class ClinicForm(forms.ModelForm):  # type: ignore[type-arg]
    specialties = forms.MultipleChoiceField(
        choices=Specialty.choices, widget=forms.CheckboxSelectMultiple
    )


class CoordinatorForm(forms.ModelForm):  # type: ignore[type-arg]
    class Meta:
        help_texts = {"email": "The invitation and the sign-in codes go to this address."}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.instance.role = Role.COORDINATOR
        if "clinic" in self.fields:
            self.fields["clinic"].required = True

    def clean_email(self) -> str:
        validate_plain_email(self.cleaned_data["email"])
        email = normalize_email(self.cleaned_data["email"])
        if User.objects.filter(email=email).exists():
            raise forms.ValidationError(
                "This address already has an account. Use another address, or invite a revoked "
                "coordinator again from the list."
            )
        return email
