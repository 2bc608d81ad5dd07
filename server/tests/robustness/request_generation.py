"""Builds requests from the OpenAPI description."""

import json
from collections import defaultdict
from copy import deepcopy
from dataclasses import dataclass
from urllib.parse import quote

from tests.robustness.extreme_values import VALID_FILE

FALLBACK_VALUES = {"string": "text", "integer": 1, "number": 1.5, "boolean": False, "object": {}}
PYTHON_TYPES = {"string": str, "integer": int, "number": int | float, "boolean": bool}


def resolve_schema(schema, components):
    """Inline every `$ref`, and replace every `anyOf` with its first alternative."""
    if "$ref" in schema:
        return resolve_schema(components[schema["$ref"].rpartition("/")[2]], components)
    if "anyOf" in schema:
        return resolve_schema(schema["anyOf"][0], components)
    resolved = dict(schema)
    if "items" in schema:
        resolved["items"] = resolve_schema(schema["items"], components)
    if "properties" in schema:
        resolved["properties"] = {
            name: resolve_schema(value, components) for name, value in schema["properties"].items()
        }
    return resolved


def encode_text(value, safe=""):
    return quote(str(value), safe=safe, errors="surrogatepass")


@dataclass(frozen=True)
class Operation:
    """`schema` describes a whole request: an object with `path`, `query`, `header` and `body`."""

    id: str
    method: str
    path_template: str
    schema: dict
    is_multipart: bool

    async def send_request(self, client, request):
        path_values = {name: encode_text(value) for name, value in request["path"].items()}
        query = "&".join(
            f"{name}={encode_text(item)}"
            for name, value in request["query"].items()
            for item in (value if isinstance(value, list) else [value])
        )
        headers = {
            name: str(value).encode(errors="surrogatepass")
            for name, value in request["header"].items()
        }
        options = {}
        if self.is_multipart:
            options["files"] = request["body"]
        elif "body" in request:
            # httpx's own encoder refuses NaN and lone surrogates.
            options["content"] = json.dumps(request["body"])
            headers["Content-Type"] = "application/json"
        url = f"{self.path_template.format_map(path_values)}?{query}"
        return await client.request(self.method, url, headers=headers, **options)


def list_operations(openapi):
    operations = []
    for path_template, path_item in openapi["paths"].items():
        for method, description in path_item.items():
            parts = {
                name: {"type": "object", "properties": {}, "required": []}
                for name in ("path", "query", "header")
            }
            for parameter in description.get("parameters", []):
                part = parts[parameter["in"]]
                part["properties"][parameter["name"]] = parameter["schema"]
                part["required"] += [parameter["name"]] if parameter["required"] else []
            content = description.get("requestBody", {}).get("content", {})
            for media_type in content.values():
                parts["body"] = media_type["schema"]
            schema = {"type": "object", "properties": parts, "required": list(parts)}
            operation = Operation(
                description["operationId"],
                method.upper(),
                path_template,
                resolve_schema(schema, openapi["components"]["schemas"]),
                "multipart/form-data" in content,
            )
            operations.append(operation)
    return operations


class ValueGenerator:
    """Generates plausible values, preferring those already seen under the same field name."""

    def __init__(self, random):
        self.random = random
        self.known_values = defaultdict(list)

    def learn_values(self, value, name=None):
        if isinstance(value, dict):
            for key, item in value.items():
                self.learn_values(item, key)
        elif isinstance(value, list):
            for item in value:
                self.learn_values(item, name)
        elif value is not None and value not in self.known_values[name]:
            self.known_values[name].append(value)

    def generate_value(self, schema, optional_probability, name=None):
        if "properties" in schema:
            return {
                key: self.generate_value(value, optional_probability, key)
                for key, value in schema["properties"].items()
                if key in schema.get("required", ()) or self.random.random() < optional_probability
            }
        if "items" in schema:
            return [
                self.generate_value(schema["items"], optional_probability, name)
                for _ in range(schema.get("minItems") or 1)
            ]
        if schema.get("format") == "binary":
            return VALID_FILE
        if "const" in schema or "enum" in schema:
            return self.random.choice(schema.get("enum") or [schema["const"]])
        python_type = PYTHON_TYPES.get(schema.get("type"), object)
        candidates = [item for item in self.known_values[name] if isinstance(item, python_type)]
        fallback = schema.get("examples") or [FALLBACK_VALUES[schema.get("type", "string")]]
        return self.random.choice(candidates or fallback)


def list_locations(schema, location=()):
    """Yield the key path and the schema of every value in a request."""
    if location[1:] or location == ("body",):
        yield location, schema
    for name, value in schema.get("properties", {}).items():
        yield from list_locations(value, (*location, name))
    if "items" in schema:
        yield from list_locations(schema["items"], (*location, 0))


def get_value(request, location):
    """Return None if `request` has nothing at `location`."""
    for key in location:
        if not request or (isinstance(request, dict) and key not in request):
            return None
        request = request[key]
    return request


def replace_value(request, complete_request, location, value):
    """Return a copy of `request`. Absent parents of `location` come from `complete_request`."""
    request = deepcopy(request)
    parent = request
    for depth, key in enumerate(location[:-1], start=1):
        if not get_value(parent, [key]) and depth > 1:
            parent[key] = deepcopy(get_value(complete_request, location[:depth]))
        parent = parent[key]
    parent[location[-1]] = value
    return request
