import pytest
from django.core.cache import cache
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from chorong.accounts.sessions import create_session
from chorong.accounts.tests.factories import GuardianFactory
from chorong.children.tests.factories import ChildFactory
from chorong.screenings.tests.factories import VisionTestFactory

hypothesis_settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_state(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.FRAME_ANALYZER_CLASS = "chorong.screenings.tests.fakes.FaceFindingAnalyzer"
    cache.clear()


@pytest.fixture
def create_client():
    """Return a function that builds an API client with a new session of a user."""

    def create_user_client(user):
        api_client = APIClient()
        access_token = create_session(user=user).access_token
        api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
        return api_client

    return create_user_client


@pytest.fixture
def anonymous_client():
    return APIClient()


@pytest.fixture
def guardian(db):
    return GuardianFactory()


@pytest.fixture
def guardian_client(create_client, guardian):
    return create_client(guardian)


@pytest.fixture
def child(guardian):
    return ChildFactory(guardian=guardian)


@pytest.fixture
def started_test(child):
    return VisionTestFactory(child=child)
