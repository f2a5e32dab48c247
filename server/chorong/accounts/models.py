from datetime import date, datetime
from typing import Any, ClassVar
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.core.validators import RegexValidator
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower

from chorong.common.models import UuidModel
from chorong.common.roles import Role


class Region(models.TextChoices):
    KR = "KR"
    OTHER = "other"


class Language(models.TextChoices):
    ENGLISH = "en"
    KOREAN = "ko"


# Django's EmailValidator also accepts addresses that SMTP cannot encode, and many Unicode or
# quoted spellings of one mailbox, each of which would get a rate limit of its own.
validate_plain_email = RegexValidator(
    r"^[A-Za-z0-9._+'-]+@[A-Za-z0-9.-]+\Z",
    "Must be an unquoted ASCII address. Write an internationalized domain in Punycode.",
)


def normalize_email(email: str) -> str:
    return email.strip().lower()


class UserManager(BaseUserManager["User"]):
    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        user = self.model(email=normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(
            email, password, role=Role.OPERATOR, is_staff=True, is_superuser=True
        )


class User(UuidModel, AbstractBaseUser, PermissionsMixin):
    """A guardian, a clinic coordinator or an operator. Only operators have a password."""

    email = models.EmailField(unique=True)
    role = models.CharField(max_length=11, choices=Role, default=Role.GUARDIAN)
    region = models.CharField(max_length=5, choices=Region, default=Region.KR)
    district = models.ForeignKey(
        "clinics.District", null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )
    clinic = models.ForeignKey(
        "clinics.Clinic",
        null=True,
        blank=True,
        on_delete=models.PROTECT,
        related_name="coordinators",
    )
    language = models.CharField(max_length=2, choices=Language, default=Language.KOREAN)
    time_zone = models.CharField(max_length=64, default="Asia/Seoul")
    push_token = models.CharField(max_length=512, null=True, blank=True)  # noqa: DJ001
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    deletion_requested_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = (
            models.CheckConstraint(condition=Q(email=Lower("email")), name="user_email_lowercase"),
            models.CheckConstraint(
                condition=Q(role=Role.COORDINATOR, clinic__isnull=False)
                | (~Q(role=Role.COORDINATOR) & Q(clinic__isnull=True)),
                name="user_has_clinic_iff_coordinator",
            ),
        )

    def get_local_date(self, moment: datetime) -> date:
        return moment.astimezone(ZoneInfo(self.time_zone)).date()


class ConsentKind(models.TextChoices):
    PERSONAL_DATA = "personalData"
    HEALTH_DATA = "healthData"


class Consent(UuidModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="consents")
    kind = models.CharField(max_length=12, choices=ConsentKind)
    text_version = models.CharField(max_length=20)
    granted_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"{self.kind} {self.text_version}"


class SignInCode(models.Model):
    """The current code of an e-mail address, and that address's rate-limit window."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    window_ends_at = models.DateTimeField()
    window_code_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"Sign-in code until {self.expires_at}"


class Session(UuidModel):
    """One sign-in on one device. Its tokens are valid only while this row exists."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(auto_now_add=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.id)
