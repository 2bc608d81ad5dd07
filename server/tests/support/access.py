from dataclasses import dataclass, field
from typing import Any, Literal


@dataclass
class AccessCase:
    """One valid request to a route, built on records of the `owner` fixture's business."""

    # The route function's name.
    operation_id: str
    url: str
    # Who may call it: anyone, any signed-in account, any member, or only an owner.
    role: Literal["public", "account", "staff", "owner"]
    # Whether the request names a record, so that another business must get 404.
    names_record: bool = False
    # Keyword arguments for httpx, such as `json` or `files`.
    request: dict[str, Any] = field(default_factory=dict)
