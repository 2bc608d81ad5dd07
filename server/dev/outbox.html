<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Slipway dev outbox</title>
  <style>
    body { font: 15px/1.5 system-ui, sans-serif; margin: 0; background: #f5f7fa; color: #0d1117; }
    h1 { margin: 0; padding: 20px 24px; background: #1a3c5e; color: white; font-size: 22px; }
    main { max-width: 720px; margin: auto; padding: 16px; }
    article { margin-bottom: 12px; padding: 16px; border: 1px solid #e1e4e8; border-radius: 16px; background: white; }
    h2 { margin: 0; font-size: 16px; }
    small { color: #5b6673; }
    pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
    a { margin-right: 12px; color: #1b66b8; }
  </style>
  <h1>Sent messages</h1>
  <main>
    {% for index, message in messages %}
    <article>
      <small>{{ message.channel }} to {{ message.recipient }}</small>
      <h2>{{ message.subject }}</h2>
      <pre>{{ message.body | urlize }}</pre>
      {% if message.html %}<a href="/dev/outbox/{{ index }}/html">HTML version</a>{% endif %}
      {% for attachment in message.attachments %}
      <a href="/dev/outbox/{{ index }}/attachments/{{ loop.index0 }}">{{ attachment.filename }}</a>
      {% endfor %}
    </article>
    {% else %}
    <p>Nothing has been sent yet. Reload this page after asking for a sign-in code.</p>
    {% endfor %}
  </main>
</html>
