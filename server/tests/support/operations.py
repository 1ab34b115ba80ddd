"""Builds a valid request for each operation in the OpenAPI document."""

import re
from typing import NamedTuple
from uuid import uuid4

from pydantic.alias_generators import to_snake

from tests.support.harness import PASSWORD
from tests.support.stickers import ADDRESS

# Valid values for the required body fields that are not IDs.
FIELD_VALUES = ADDRESS | {
    "address": ADDRESS,
    "billingProvider": "dev",
    "code": "AAAAAAAA",
    "currentPassword": PASSWORD,
    "newPassword": "a new passphrase",
    "platform": "ios",
    "pushToken": "token",
    "receipt": "premium",
    "design": {"template": "classic", "background": "blue"},
    "email": "invited@example.com",
    "idempotencyKey": str(uuid4()),
    "nickname": "Van",
    "stickerCode": "AAAAAAAA",
    "text": "Changed",
}


class Parameter(NamedTuple):
    location: str
    name: str
    is_required: bool

    @property
    def is_id(self):
        return re.search(r"(^|_)ids?$", to_snake(self.name)) is not None and self.name != "themeId"


def list_operations(app):
    """Yield the method, path and parameters of each authenticated operation."""
    document = app.openapi()
    for path, operations in document["paths"].items():
        for method, operation in operations.items():
            if "security" not in operation:
                continue
            parameters = [
                Parameter(item["in"], item["name"], item["required"])
                for item in operation.get("parameters", [])
            ]
            for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
                body = document["components"]["schemas"][content["schema"]["$ref"].split("/")[-1]]
                location = "json" if media_type == "application/json" else "file"
                parameters += [
                    Parameter(location, name, name in body.get("required", []))
                    for name in body["properties"]
                ]
            yield method.upper(), path, parameters


async def send_request(caller, method, path, parameters, *, foreign_parameter=None, owner=None):
    """Send `owner`'s ID in `foreign_parameter`, and the caller's own IDs everywhere else."""
    values = {"path": {}, "query": {}, "json": {}, "file": {}}
    for parameter in parameters:
        if parameter.is_id and (parameter.is_required or parameter == foreign_parameter):
            account = owner if parameter == foreign_parameter else caller
            resource_id = account.resource_ids[to_snake(parameter.name)]
            value = [resource_id] if parameter.name.endswith("s") else resource_id
        elif parameter.location == "file":
            value = b"nickname\nVan"
        elif parameter.is_required or parameter.name in ADDRESS:
            value = FIELD_VALUES[parameter.name]
        else:
            continue
        values[parameter.location][parameter.name] = value
    has_json_body = any(parameter.location == "json" for parameter in parameters)
    return await caller.request(
        method,
        path.format(**values["path"]),
        params=values["query"],
        json=values["json"] if has_json_body else None,
        files=values["file"],
    )
