import pytest

from tests.reliability.deployment import run_deployment


@pytest.fixture(scope="session")
def database_url():
    """Overrides the autouse fixture: these tests use only their own cluster."""


@pytest.fixture
def _delete_rows():
    """Overrides the autouse fixture: each test creates its own business."""


@pytest.fixture
def _check_documents():
    """Overrides the autouse fixture: this process has no connection to the cluster."""


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture
def owner(deployment):
    deployment.postgres.start()
    deployment.api.start()
    return deployment.create_owner()
