import pytest
from django.test import Client


@pytest.fixture
def console(admin):
    """A browser in which the admin of the organization fixture is signed in."""
    client = Client()
    client.force_login(admin)
    return client
