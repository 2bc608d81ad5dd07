import pytest

from slipway.documents.fonts import normalize_text, split_by_font
from slipway.documents.text import measure_text, order_runs_visually, wrap_line
from slipway.documents.theme import BODY


@pytest.mark.parametrize("text", ["word " * 40, "W" * 120, "测试用户" * 30, "a " + "b" * 90 + " c"])
def test_wrap_line_keeps_every_character_within_the_width(text):
    lines = wrap_line(text, BODY, max_width=150)

    assert all(measure_text(line, BODY) <= 150 for line in lines)
    assert "".join(lines).replace(" ", "") == text.replace(" ", "")


@pytest.mark.parametrize(
    "text", ["محمد", "שרה", "สมชาย", "अर्जुन", "আমিনা", "அருண்", "Անի", "ნინო", "さくら", "陳", "🌊"]
)
def test_common_scripts_have_a_fallback_font(text):
    [(font_name, run_text)] = split_by_font(text, "Regular")

    assert font_name.startswith("Noto")
    assert run_text == text


def test_a_script_without_a_font_is_transliterated():
    assert split_by_font("ሰላም", "Bold") == [("Inter-Bold", "selam")]


def test_right_to_left_words_are_reordered_inside_left_to_right_text():
    runs = order_runs_visually(split_by_font("To שרה כהן today", "Regular"))

    assert "".join(text for _, text in runs).split() == ["To", "כהן", "שרה", "today"]


def test_normalize_text_composes_accents_and_drops_control_characters():
    assert normalize_text("Jose\u0301\u202e\x00\r\nB\tC") == "José\nB C"
