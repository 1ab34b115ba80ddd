{# Blocks: title, head, content. `t(key, **params)` translates; `build_url(path)` keeps the language. #}
<!doctype html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="format-detection" content="telephone=no">
<link rel="icon" href="data:,">
<title>{% block title %}{% endblock %} · Kerbnote</title>
<style>{{ stylesheet.source }}</style>
{% block head %}{% endblock %}
</head>
<body{% if is_preview %} inert{% endif %}>
<main>
{% block content %}{% endblock %}
</main>
<footer>
<nav aria-label="{{ t('scanner.footer.language') }}">
{% for code, name in language_names.items() %}
<a href="?lang={{ code }}" lang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ name }}</a>
{% endfor %}
</nav>
<p>Kerbnote · <a href="{{ build_url('/privacy') }}">{{ t('scanner.footer.privacy') }}</a></p>
</footer>
{% if script %}
<script>{{ script.source }}</script>
{% endif %}
</body>
</html>
