{% extends "base.html" %}
{% from "icons.html" import disc %}
{% set icon_names = {
  "unlinked": "sticker",
  "paused": "pause",
  "unknown": "unknown",
  "revoked": "revoked",
  "expired": "clock",
  "wait": "clock",
  "unavailable": "warning",
  "unconfirmed": "warning",
} %}
{% block title %}{{ t("scanner." ~ notice ~ ".title") }}{% endblock %}
{% block content %}
<header class="result">
{{ disc(icon_names[notice]) }}
<h1>{{ t("scanner." ~ notice ~ ".title") }}</h1>
<p>{{ t("scanner." ~ notice ~ ".body") }}</p>
</header>
{% block action %}
{% if notice == "unavailable" %}
<a class="button" href="">{{ t("scanner.try_again") }}</a>
{% endif %}
{% endblock %}
<p class="hint closing">{{ t("scanner.danger") }}</p>
{% endblock %}
