{#- A page fills the blocks `title` and `content`, and is rendered with `render_page`, which sets `language`. -#}
{%- set product_name = "مكسب" if language == "ar" else "Maksab" -%}
<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language == 'ar' else 'ltr' }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · {{ product_name }}</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f3f5f6; --card: #fff; --border: #e3e7eb; --text: #14202b; --secondary: #5b6775;
        --primary: #0f766e; --on-primary: #fff; --danger: #be2323; --on-danger: #fff;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0b0d0f; --card: #1a1d21; --border: #2b3036; --text: #f3f5f7; --secondary: #9aa5b1;
          --primary: #2dd4bf; --on-primary: #06201d; --danger: #f98a8a; --on-danger: #3a1a1a;
        }
      }
      * { box-sizing: border-box; }
      body {
        max-width: 42rem; margin: 0 auto; padding: 1rem; background: var(--background); color: var(--text);
        font: 1rem/1.7 "IBM Plex Sans Arabic", system-ui, sans-serif; overflow-wrap: anywhere;
      }
      header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 0.75rem; }
      header strong { color: var(--primary); font-size: 1.5rem; }
      header a { padding: 0.6rem 0.25rem; }
      main { padding: 1.5rem; border-radius: 1rem; background: var(--card); }
      h1 { margin: 0 0 0.75rem; font-size: 1.6rem; line-height: 1.3; }
      h2 { margin: 1.75rem 0 0.25rem; font-size: 1.1rem; }
      a { color: var(--primary); }
      ul { padding-inline-start: 1.25rem; }
      label { display: block; margin: 1.25rem 0 0.25rem; font-weight: 600; }
      input, button { width: 100%; min-height: 3rem; padding: 0.5rem 1rem; border-radius: 0.75rem; font: inherit; }
      input { border: 1px solid var(--secondary); background: var(--card); color: inherit; }
      input[aria-invalid] { border-color: var(--danger); }
      button { margin-top: 1rem; border: 0; background: var(--primary); color: var(--on-primary); font-weight: 600; cursor: pointer; }
      button:active { opacity: 0.8; }
      button.danger { background: var(--danger); color: var(--on-danger); }
      .secondary { color: var(--secondary); }
      .error { margin: 0.25rem 0 0; color: var(--danger); }
    </style>
  </head>
  <body>
    <header>
      <strong>{{ product_name }}</strong>
      {% if language == "ar" %}<a href="?lang=en" lang="en">English</a>{% else %}<a href="?lang=ar" lang="ar">العربية</a>{% endif %}
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
