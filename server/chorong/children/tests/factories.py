import factory
from dateutil.relativedelta import relativedelta
from django.utils import timezone

from chorong.accounts.tests.factories import GuardianFactory
from chorong.children.models import Child


class ChildFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Child

    class Params:
        age_years = 6

    guardian = factory.SubFactory(GuardianFactory)
    name = factory.Sequence(lambda index: f"Child {index}")
    birth_date = factory.LazyAttribute(
        lambda child: timezone.localdate() - relativedelta(years=child.age_years, months=2)
    )
    wears_glasses = False
    next_due_date = factory.LazyFunction(timezone.localdate)
