{% extends "base.html" %}
{% from "icons.html" import disc %}
{% set key = "memberships.page." ~ ("" if code else "incomplete_") %}
{% block title %}{{ t(key ~ "title") }}{% endblock %}
{% block content %}
<header class="result">
{{ disc("sent" if code else "unknown") }}
<h1>{{ t(key ~ "title") }}</h1>
<p>{{ t(key ~ "body") }}</p>
</header>
{% if code %}
<div class="stack">
<a class="button" href="kerbnote://invite/{{ code }}">{{ t("memberships.page.open") }}</a>
<div class="card reply"><p>{{ t("memberships.page.code") }}</p><h2>{{ code }}</h2></div>
<p class="hint">{{ t("memberships.page.fallback") }}</p>
</div>
{% endif %}
{% endblock %}
