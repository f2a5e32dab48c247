from django.db import models


class Role(models.TextChoices):
    GUARDIAN = "guardian"
    COORDINATOR = "coordinator"
    OPERATOR = "operator"


# Operators use only the operator console.
APP_ROLES = [Role.GUARDIAN.value, Role.COORDINATOR.value]
