{# Mail clients need tables and inline styles. The style sheet only adds dark mode and gutters. #}
{% set font = "font-family:Inter,-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;" %}
{% macro multiline(text) %}{% for line in text.splitlines() %}{{ line }}{% if not loop.last %}<br>{% endif %}{% endfor %}{% endmacro %}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="date=no, address=no">
<title>{{ content.subject }}</title>
<style>
  @media (max-width: 480px) {
    .page { padding: 0 !important; }
    .gutter { padding-left: 20px !important; padding-right: 20px !important; }
    .header, .card { border-radius: 0 !important; }
  }
  @media (prefers-color-scheme: dark) {
    body, .page, .highlight { background: #0D1117 !important; }
    .card { background: #161B22 !important; }
    .text { color: #F0F6FC !important; }
    .muted { color: #9AA4AF !important; }
    .rule { border-color: #2A313A !important; }
    .button { background: #6AAAEA !important; }
    .button a { color: #0D1117 !important; }
  }
</style>
</head>
<body style="margin:0;padding:0;background:#F5F7FA;">
<div style="display:none;max-height:0;overflow:hidden;">{{ content.paragraphs | join(" ") }}</div>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
<tr><td class="page" align="center" style="padding:24px 12px;background:#F5F7FA;">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;overflow-wrap:anywhere;word-break:break-word;{{ font }}">
  <tr><td class="header gutter" style="padding:22px 32px;background:#1A3C5E;border-bottom:4px solid #E2B94B;border-radius:16px 16px 0 0;">
    <table role="presentation" cellpadding="0" cellspacing="0"><tr>
      {% if brand.logo_url %}
      <td style="padding-right:14px;"><img src="{{ brand.logo_url }}" alt="" height="36" style="display:block;width:auto;height:auto;max-height:36px;max-width:110px;padding:5px;background:#FFFFFF;border-radius:10px;"></td>
      {% endif %}
      <td style="{{ font }}font-size:19px;line-height:24px;font-weight:700;color:#FFFFFF;">{{ brand.name }}</td>
    </tr></table>
  </td></tr>
  <tr><td class="card gutter" style="padding:28px 32px 32px;background:#FFFFFF;border-radius:0 0 16px 16px;{{ font }}">
    <h1 class="text" style="margin:0;font-size:24px;line-height:30px;font-weight:700;color:#0D1117;">{{ content.heading }}</h1>
    {% for paragraph in content.paragraphs %}
    <p class="text" style="margin:12px 0 0;font-size:16px;line-height:24px;color:#0D1117;">{{ multiline(paragraph) }}</p>
    {% endfor %}
    {% if content.highlight %}
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:20px;"><tr>
      <td class="highlight" style="padding:16px 18px;background:#F5F7FA;border-radius:12px;{{ font }}">
        <div class="muted" style="font-size:14px;line-height:20px;color:#5B6673;">{{ content.highlight.label }}</div>
        <div class="text" style="font-size:26px;line-height:34px;font-weight:700;color:#1A3C5E;">{{ content.highlight.value }}</div>
        {% if content.highlight.caption %}
        <div class="text" style="font-size:16px;line-height:24px;color:#0D1117;">{{ content.highlight.caption }}</div>
        {% endif %}
      </td>
    </tr></table>
    {% endif %}
    {% if content.button %}
    {% if content.button.introduction %}
    <p class="text" style="margin:20px 0 0;font-size:16px;line-height:24px;color:#0D1117;">{{ content.button.introduction }}</p>
    {% endif %}
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:16px;"><tr>
      <td class="button" align="center" style="background:#1A3C5E;border-radius:14px;">
        <a href="{{ content.button.url }}" style="display:block;padding:15px 20px;{{ font }}font-size:16px;line-height:22px;font-weight:600;color:#FFFFFF;text-decoration:none;">{{ content.button.label }}</a>
      </td>
    </tr></table>
    {% endif %}
    {% for rows in content.detail_groups if rows %}
    <table role="presentation" class="rule" width="100%" cellpadding="0" cellspacing="0" style="margin-top:{{ 20 if loop.first else 12 }}px;{{ '' if loop.first else 'border-top:1px solid #E1E4E8;padding-top:12px;' }}">
      {% for row in rows %}
      {% set weight = 700 if row.is_emphasized else 400 %}
      <tr>
        <td class="text" valign="top" style="padding:6px 12px 6px 0;min-width:88px;{{ font }}font-size:15px;line-height:22px;font-weight:{{ 600 if row.caption else weight }};color:#0D1117;">
          {{ row.label }}
          {% if row.caption %}
          <div class="muted" style="font-size:14px;line-height:20px;font-weight:400;color:#5B6673;">{{ row.caption }}</div>
          {% endif %}
        </td>
        <td class="text" valign="top" align="right" style="padding:6px 0;{{ font }}font-size:15px;line-height:22px;font-weight:{{ weight }};color:#0D1117;{{ 'white-space:nowrap;' if row.value | length <= 18 else '' }}">{{ row.value }}</td>
      </tr>
      {% endfor %}
    </table>
    {% endfor %}
    {% for note in content.notes %}
    <p class="muted" style="margin:{{ 20 if loop.first else 8 }}px 0 0;font-size:14px;line-height:21px;color:#5B6673;">{{ multiline(note) }}</p>
    {% endfor %}
  </td></tr>
  <tr><td class="muted gutter" align="center" style="padding:20px 32px 28px;{{ font }}font-size:13px;line-height:20px;color:#5B6673;">
    <strong>{{ brand.name }}</strong>
    {% for line in brand.contact_lines %}
    <br>{{ line }}
    {% endfor %}
  </td></tr>
</table>
</td></tr>
</table>
</body>
</html>
