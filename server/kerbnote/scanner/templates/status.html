{% extends "base.html" %}
{% from "icons.html" import disc, icon %}
{% block title %}{{ t("scanner.status.title") }}{% endblock %}
{% block head %}
{% if is_refreshing %}
<noscript><meta http-equiv="refresh" content="{{ refresh_seconds }}"></noscript>
{% endif %}
{% endblock %}
{% block content %}
{% set progress = status.progress %}
<header class="result">
{{ disc("check") }}
<h1>{{ t("scanner.status.title") }}</h1>
<p>{{ t("alerts.category." ~ status.category) }} · <bdi>{{ status.nickname }}</bdi></p>
</header>
{# The script reveals the hidden parts, so a screen reader announces only what is new. #}
<div id="status" class="stack" aria-live="polite" data-poll-url="{{ poll_url }}" data-version="{{ progress.version }}" data-poll-seconds="{{ poll_seconds }}">
<ul class="card">
<li>{{ icon("sent") }}{{ t("scanner.status.sent") }}<time datetime="{{ status.sent_at.isoformat() }}">{{ format_age(status.sent_at) }}</time></li>
{% if progress.seen_at %}
<li id="seen">{{ icon("seen") }}{{ t("scanner.status.seen") }}<time datetime="{{ progress.seen_at.isoformat() }}">{{ format_age(progress.seen_at) }}</time></li>
{% else %}
<li id="seen" hidden>{{ icon("seen") }}{{ t("scanner.status.seen") }}<time></time></li>
{% endif %}
</ul>
<div id="reply" class="card reply"{% if not progress.reply %} hidden{% endif %}><p>{{ t("scanner.status.reply") }}</p><q dir="auto">{{ progress.reply or "" }}</q></div>
{% if progress.auto_reply %}
<div class="card reply"><p>{{ t("scanner.status.auto_reply") }}</p><q dir="auto">{{ progress.auto_reply }}</q></div>
{% endif %}
<p id="waiting" class="hint" hidden>{{ t("scanner.status.waiting") }}</p>
<div id="check" class="stack"><a class="button" href="">{{ t("scanner.status.check_again") }}</a><p class="hint">{{ t("scanner.status.link_lifetime") }}</p></div>
</div>
<p class="hint closing">{{ t("scanner.status.thanks") }}<br>{{ t("scanner.danger") }}</p>
{% endblock %}
