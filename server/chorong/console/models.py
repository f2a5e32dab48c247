from chorong.accounts.models import User


class Coordinator(User):
    """The console's view of a user whose role is coordinator."""

    class Meta:
        proxy = True

    def __str__(self) -> str:
        # The admin's change history stores this text and outlives a deleted account.
        return f"Coordinator of {self.clinic}"
