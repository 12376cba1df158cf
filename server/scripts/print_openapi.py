"""Print the OpenAPI document. `npm run generate:api` saves it as openapi.json."""

import json

from regnal_server.api import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
