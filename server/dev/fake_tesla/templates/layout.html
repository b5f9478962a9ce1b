<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake Tesla</title>
    <link rel="icon" href="data:," />
    <style>
      :root { color-scheme: light dark; font: 15px/1.4 system-ui, sans-serif; }
      body { max-width: 380px; margin: 0 auto; padding: 28px 24px; }
      header { font-size: 12px; font-weight: 700; letter-spacing: 2px; opacity: 0.7; text-transform: uppercase; }
      h1 { margin: 20px 0 8px; font-size: 26px; line-height: 1.2; }
      p { margin: 0 0 24px; opacity: 0.75; }
      fieldset { margin: 24px 0 12px; padding: 0; border: 0; }
      legend, .field { font-weight: 600; }
      .scope { display: flex; align-items: center; gap: 12px; min-height: 44px; }
      .scope input { width: 20px; height: 20px; margin: 0; accent-color: #3457b1; }
      .field input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin-top: 8px; border: 0;
        border-radius: 6px; background: #8882; color: inherit; font: inherit; font-size: 16px; }
      .field input { padding: 0 12px; font-weight: 400; }
      button { font-weight: 600; cursor: pointer; }
      button.primary { background: #3457b1; color: #fff; }
    </style>
  </head>
  <body>
    <header>Fake Tesla · development</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
