<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pictostep</title>
  </head>
  <body style="margin: 0; background: #fff; color: #1b2a4a; font: 17px/1.5 system-ui, sans-serif">
    <main style="max-width: 420px; margin: 0 auto; padding: 40px 24px">
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
