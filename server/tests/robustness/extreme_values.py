"""Values at and beyond the edge of what a schema allows."""

from io import BytesIO

from PIL import Image

WRONG_TYPES = [None, True, 7, "text", [], [None], {}, {"\ud800": "\0"}]
NUMBERS = [0, -1, 2**15, 2**31, 2**63, -(2**63) - 1, 10**400, 0.5, 1e308, float("nan")]
AMOUNTS = [
    *("0", "-0", "0.01", "0.001", "100", "999999999", "1000000000", "NaN", "1e9999", "١٢"),
    *("9" * 5000, f"1.{'0' * 20_000}", f"0.{'0' * 20_000}1", 1e-300, 1e308, float("inf")),
]
TEXTS = [
    *("", " \t\n", "a\0b", "\ud800", "\x1c\x1f", "\x01\x7f\x85", "\u200b", "\u0301", "\u202eabc"),
    *("line\r\nbreak", "%_\\'\"", "{{name}} {0} %s", "<b>&amp;", "👩‍👩‍👧 测试 مرحبا", "\U0010ffff"),
    *("²", "9" * 30, "x" * 20_001),
]
DATES = [
    *("0001-01-01", "1900-02-28", "1999-12-31", "2000-01-01", "2012-02-29", "2027-02-30"),
    *("2027-03-14", "2027-11-07", "2099-12-31", "2100-01-01", "9999-12-31"),
]
TIMESTAMPS = [
    *("0001-01-01T00:00:00+23:59", "2000-01-01T00:00:00Z", "2027-07-10T14:00:00"),
    *("2027-07-10T13:59:59.999999Z", "2027-11-07T01:30:00-05:00", "2027-07-10T23:59:60Z"),
    *("2099-12-31T23:59:59Z", "2100-01-01T23:00:00+23:59", "9999-12-31T23:59:59-23:59"),
]
FORMATS = {
    "date": DATES,
    "date-time": TIMESTAMPS,
    "time": ["00:00", "00:00:00.000001", "23:59:59.999999", "24:00", "08:00+05:00"],
    "email": [
        *("\ud800@example.com", "a\0@example.com", "ü@bücher.example.com", "A <a@example.com>"),
        *("a@example.com\r\nBcc: b@example.com", f"{'a' * 300}@example.com"),
    ],
    "uuid": ["00000000-0000-0000-0000-000000000000", "not-a-uuid", "\0"],
}


def encode_image(mode, size, image_format):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format)
    return output.getvalue()


VALID_FILE = encode_image("RGB", (40, 30), "JPEG")
FILES = [
    *(b"", b"%PDF-1.7", VALID_FILE[:200], encode_image("CMYK", (8, 8), "JPEG")),
    *(encode_image("1", (1, 1), "PNG"), encode_image("LA", (1, 60_000), "PNG")),
    *(encode_image("P", (60_000, 1), "PNG"), encode_image("RGBA", (8, 8), "WEBP")),
]


def list_extreme_values(schema, current_value):
    """`schema` has no `$ref` and no `anyOf`. Wrong types are not included."""
    if schema.get("format") == "binary":
        return FILES
    if schema.get("format") in FORMATS:
        return FORMATS[schema["format"]]
    if "enum" in schema:
        return [*schema["enum"], "\0"]
    match schema.get("type"):
        case "boolean":
            return [True, False]
        case "integer" | "number":
            return [*NUMBERS, *(schema[key] for key in ("minimum", "maximum") if key in schema)]
        case "string" if "examples" in schema:
            return AMOUNTS
        case "string":
            length = schema.get("maxLength", 2000)
            return [*TEXTS, *((unit * length)[:length] for unit in ("W", "a\n", "\ufdfd", "1"))]
        case "array":
            items = (current_value or [])[:1]
            return [[], items * 2, items * schema.get("maxItems", 500)]
    return []
