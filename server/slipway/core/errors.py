from typing import Any

from pydantic.alias_generators import to_camel


class ApiError(Exception):
    """Answered as `{code, message, ...details}`. Clients choose the user's words from `code`."""

    status_code = 500

    def __init__(self, code: str, message: str, **details: Any) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = {to_camel(name): value for name, value in details.items()}


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        message = f"{resource_name} with id={resource_id} does not exist"
        super().__init__("not_found", message, resource=resource_name)


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class InvalidFieldError(InvalidInputError):
    """Invalid input in the request field at `path`, in the shape of a validation error."""

    def __init__(self, path: str, code: str, message: str, **details: Any) -> None:
        fields = [{"path": path, "type": code, "message": message}]
        super().__init__(code, message, fields=fields, **details)


class RateLimitedError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    status_code = 503
