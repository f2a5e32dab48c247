import factory

from chorong.accounts.models import Language, User
from chorong.clinics.tests.factories import ClinicFactory
from chorong.common.roles import Role


class GuardianFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"guardian{index}@example.com")
    language = Language.ENGLISH


class CoordinatorFactory(GuardianFactory):
    email = factory.Sequence(lambda index: f"coordinator{index}@example.com")
    role = Role.COORDINATOR
    clinic = factory.SubFactory(ClinicFactory)
