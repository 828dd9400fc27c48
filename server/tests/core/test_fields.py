import pytest
from pydantic import TypeAdapter, ValidationError

from fairplanner.core import fields


@pytest.mark.parametrize(
    ("type_name", "value"),
    [
        ("Text", "a\x00b"),
        ("Text", "\ud83d"),
        ("Text", 1),
        ("SingleLine", "a\nb"),
        ("SingleLine", "a\u2028b"),
        ("Name", "  "),
        ("Boolean", 1),
        ("Integer", True),
        ("Integer", "3"),
        ("Integer", 2.5),
        ("Integer", 2**31),
        ("Count", -1),
        ("Fraction", float("nan")),
        ("Fraction", 1.1),
        ("Timestamp", "2030-04-12T09:00:00"),
        ("Timestamp", 1_700_000_000),
        ("Timestamp", "0001-01-01T00:00:00+14:00"),
        ("Email", "=?utf-8?q?dana?=@example.org"),
        ("WebUrl", "ftp://example.org"),
        ("WebUrl", "https://"),
        ("WebUrl", "https:example.org"),
        ("TimeZoneName", "../etc/passwd"),
    ],
)
def test_field_rejects_value(type_name, value):
    with pytest.raises(ValidationError):
        TypeAdapter(getattr(fields, type_name)).validate_python(value)


@pytest.mark.parametrize(
    ("type_name", "value", "expected"),
    [
        ("Text", " 李明\n😀 ", " 李明\n😀 "),
        ("Name", " José ", "José"),
        ("Fraction", 1, 1.0),
        ("Email", "Maya@Bücher.de", "maya@xn--bcher-kva.de"),
    ],
)
def test_field_accepts_value(type_name, value, expected):
    assert TypeAdapter(getattr(fields, type_name)).validate_python(value) == expected
