"""Prints the OpenAPI document."""

import json

from ataba.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().spec, indent=2, sort_keys=True))
