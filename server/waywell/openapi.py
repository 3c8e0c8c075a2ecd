"""Shapes APIFlask's OpenAPI document for client generation."""

import json
import re
from typing import Any

from apiflask import APIFlask

from waywell.schemas import ErrorBody

NESTED_REFERENCE = re.compile(r"(#/components/schemas/)(?:\w+\.)+")
ERROR_RESPONSE = {
    "description": "An error. `message` is written for users.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_SERVERS=False,
        SECURITY_SCHEMES={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
    )
    app.spec_processor(process_spec)


def process_spec(original_spec: dict[str, Any] | str) -> dict[str, Any]:
    # APIFlask registers a nested model once per parent, as `Parent.Child`.
    spec: dict[str, Any] = json.loads(NESTED_REFERENCE.sub(r"\1", json.dumps(original_spec)))
    schemas = spec["components"].get("schemas", {})
    schemas["ErrorBody"] = ErrorBody.model_json_schema()
    spec["components"]["schemas"] = dict(
        sorted({name.rpartition(".")[2]: schema for name, schema in schemas.items()}.items())
    )
    for operations in spec["paths"].values():
        for operation in operations.values():
            process_operation(operation)
    return spec


def process_operation(operation: dict[str, Any]) -> None:
    operation["responses"]["default"] = ERROR_RESPONSE
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    for parameter in operation.get("parameters", []):
        if parameter["in"] == "path":
            parameter["schema"] = {"type": "string"}
