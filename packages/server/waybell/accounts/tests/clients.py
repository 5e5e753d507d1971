from rest_framework.test import APIClient

from waybell.accounts.tokens import create_login_session


class JsonClient(APIClient):
    default_format = "json"


def create_api_client(user):
    client = JsonClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_login_session(user=user).session_token}")
    return client
