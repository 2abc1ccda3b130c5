import subprocess
from uuid import uuid4

import pytest
from sqlalchemy import make_url


@pytest.fixture
def empty_database_url(database_url):
    """A database without tables, on the server of the test database."""
    name = f"hovtakt_test_{uuid4().hex}"
    arguments = [f"--maintenance-db={database_url}", name]
    subprocess.run(["createdb", "--template=template0", "--encoding=UTF8", *arguments], check=True)
    yield make_url(str(database_url)).set(database=name).render_as_string(hide_password=False)
    subprocess.run(["dropdb", "--force", *arguments], check=True)
