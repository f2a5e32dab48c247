import socket
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from django.test.utils import CaptureQueriesContext


def get_error(response):
    """Return (HTTP status, error code)."""
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    """Return {field path: error code} of a 400 response."""
    assert response.status_code == 400
    return {path: error["code"] for path, error in response.json()["fields"].items()}


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


def run_concurrently(functions):
    """Start each function at once, on its own database connection, and return the results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    connection.close()  # Leaves every pooled connection to the threads.
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]
