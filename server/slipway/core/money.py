import re
from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from typing import Annotated

from babel.numbers import get_currency_precision
from pydantic import BeforeValidator, Field, WithJsonSchema
from pydantic_core import PydanticCustomError

from slipway.core.errors import InvalidFieldError

MAX_AMOUNT = Decimal(999_999_999)
IGNORED_CHARACTERS = re.compile(r"[\s'’$€£¥₹₩₱₪₺฿₫%]")
PLAIN_NUMBER = re.compile(r"-?(\d+\.?\d*|\.\d+)")
DECIMAL_COMMA_NUMBER = re.compile(r"(\d*|\d{1,3}(\.\d{3})+),\d{1,2}")
COMMA_GROUPED_NUMBER = re.compile(r"\d{1,3}((,\d{3})+\.\d+|(,\d{3}){2,})")
AMBIGUOUS_NUMBER = re.compile(r"\d{1,3},\d{3}")


def parse_typed_number(value: object) -> object:
    """Rewrite `35,50`, ` $35.50 ` or `1,250.00` as a plain decimal string."""
    if not isinstance(value, str):
        return value
    text = IGNORED_CHARACTERS.sub("", value)
    if PLAIN_NUMBER.fullmatch(text):
        return text
    if DECIMAL_COMMA_NUMBER.fullmatch(text):
        return text.replace(".", "").replace(",", ".")
    if COMMA_GROUPED_NUMBER.fullmatch(text):
        return text.replace(",", "")
    if AMBIGUOUS_NUMBER.fullmatch(text):
        raise PydanticCustomError(
            "ambiguous_amount", "comma may be a decimal or a thousands separator"
        )
    raise PydanticCustomError("invalid_amount", "value is not a decimal number")


DECIMAL_STRING = WithJsonSchema({"type": "string", "examples": ["35.50"]})
TYPED_NUMBER = BeforeValidator(parse_typed_number)

Amount = Annotated[Decimal, Field(ge=0, le=MAX_AMOUNT), TYPED_NUMBER, DECIMAL_STRING]
PositiveAmount = Annotated[Decimal, Field(gt=0, le=MAX_AMOUNT), TYPED_NUMBER, DECIMAL_STRING]
Percentage = Annotated[Decimal, Field(ge=0, le=100, decimal_places=4), TYPED_NUMBER, DECIMAL_STRING]


@cache
def get_minor_unit(currency: str) -> Decimal:
    return Decimal(1).scaleb(-get_currency_precision(currency))


def round_money(amount: Decimal | int, currency: str) -> Decimal:
    """Round half up to the precision of `currency`. Every stored amount has that scale."""
    return Decimal(amount).quantize(get_minor_unit(currency), ROUND_HALF_UP)


def normalize_amount(amount: Decimal, currency: str, path: str = "amount") -> Decimal:
    """Give a request's `amount` the scale of `currency`, refusing to round or to guess."""
    rounded_amount = round_money(amount, currency)
    if amount.as_tuple().exponent == -3 and rounded_amount.as_tuple().exponent != -3:
        message = f"period in {path}={amount} may be a decimal or a thousands separator"
        raise InvalidFieldError(path, "ambiguous_amount", message)
    if rounded_amount != amount:
        message = f"{path} has more decimal places than currency={currency}"
        raise InvalidFieldError(path, "amount_too_precise", message)
    return rounded_amount
