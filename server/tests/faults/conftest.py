"""Fault tests run on their own cluster, apart from the others: `npm run test:faults`."""

from tempfile import TemporaryDirectory

import httpx
import pytest

from tests.faults.postgres import Cluster


@pytest.fixture(scope="session")
def cluster():
    with TemporaryDirectory() as directory:
        cluster = Cluster(directory)
        cluster.start()
        yield cluster
        cluster.crash()


@pytest.fixture(scope="session")
def database_url(cluster):
    return cluster.get_url("postgres")


@pytest.fixture
def http_client():
    with httpx.Client(trust_env=False, timeout=30) as client:
        yield client
