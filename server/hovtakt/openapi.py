"""`python -m hovtakt.openapi` prints the OpenAPI document."""

import json

from hovtakt.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
