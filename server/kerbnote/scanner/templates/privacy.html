{% extends "base.html" %}
{% set sections = {
  "scanning": ["anonymous", "alert", "cookie", "address", "block"],
  "visible": ["public", "private", "shared"],
  "stored": ["account", "vehicles", "devices", "invites", "purchases", "shipping", "attempts"],
  "services": ["push", "mail", "stores", "printing"],
  "retention": ["alerts", "scans", "sessions", "mail", "logs"],
  "choices": ["export", "deletion", "backups"],
} %}
{% block title %}{{ t("privacy.title") }}{% endblock %}
{% block content %}
<article class="prose">
<h1>{{ t("privacy.title") }}</h1>
<p>{{ t("privacy.introduction") }}</p>
{% for section, items in sections.items() %}
<h2>{{ t("privacy." ~ section ~ ".title") }}</h2>
<ul>
{% for item in items %}
<li>{{ t("privacy." ~ section ~ "." ~ item, **periods) }}</li>
{% endfor %}
</ul>
{% endfor %}
{% if contact %}
<h2>{{ t("privacy.contact") }}</h2>
<p>{{ contact }}</p>
{% endif %}
</article>
{% endblock %}
