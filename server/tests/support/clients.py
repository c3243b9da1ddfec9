from fastapi.testclient import TestClient


def copy_client(original, **options):
    """Return a client with other `options` on the event loop that holds the read pool."""
    client = TestClient(original.app, **options)
    client.portal = original.portal
    return client
