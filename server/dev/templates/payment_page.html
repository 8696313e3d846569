<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Test gateway</title>
  <style>
    :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif; }
    body { max-width: 420px; margin: auto; padding: 16px; }
    button { width: 100%; margin-bottom: 12px; padding: 14px 16px; border: 1px solid #9ca3af; border-radius: 14px; background: none; color: inherit; font: inherit; text-align: start; }
  </style>
  <h1>Choose a test {{ pay_method }}</h1>
  <p>This page stands in for a payment provider’s. No money moves.</p>
  <form method="post">
    {% for last_digits, instrument in instruments.items() %}
    <button name="lastDigits" value="{{ last_digits }}">
      <strong>{{ instrument.brand }} •••• {{ last_digits }}</strong><br />{{ instrument.description }}
    </button>
    {% endfor %}
  </form>
</html>
