"""Prints the OpenAPI description that is committed as openapi.json."""

import json

from slipway.main import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
