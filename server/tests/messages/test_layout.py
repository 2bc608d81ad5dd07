from slipway.messages.layout import (
    Button,
    DetailRow,
    EmailBrand,
    EmailContent,
    Highlight,
    build_email,
)

BRAND = EmailBrand("Sun & Sea", "hello@example.com", ["12 Marina Way"])


def test_plain_text_part_carries_all_content():
    content = EmailContent(
        subject="Subject",
        heading="Heading",
        paragraphs=["Hello."],
        highlight=Highlight("Balance due", "$82.00"),
        button=Button("Sign", "https://example.com/w?a=1&b=2"),
        detail_groups=[[DetailRow("Kayak", "$100.00", caption="2 h")], []],
        notes=["Thanks."],
    )

    email = build_email("elena@example.com", BRAND, content)

    assert email.text == (
        "Heading\n\nHello.\n\nBalance due: $82.00\n\nSign: https://example.com/w?a=1&b=2\n\n"
        "Kayak (2 h): $100.00\n\nThanks.\n\n-- \nSun & Sea\n12 Marina Way\n"
    )
    assert (email.sender_name, email.reply_to) == ("Sun & Sea", "hello@example.com")


def test_markup_in_any_field_is_escaped_in_html():
    markup = '<img src="x">'
    content = EmailContent(
        subject=markup,
        heading=markup,
        paragraphs=[f"{markup}\n{markup}"],
        highlight=Highlight(markup, markup, markup),
        button=Button(markup, markup, markup),
        detail_groups=[[DetailRow(markup, markup, markup)]],
        notes=[markup],
    )

    html = build_email("elena@example.com", EmailBrand(markup, None, [markup]), content).html

    assert "<img" not in html
    assert "&gt;<br>&lt;img" in html
