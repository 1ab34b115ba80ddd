{% extends "base.html" %}
{% from "icons.html" import disc, icon %}
{% block title %}{{ t("scanner.form.title") }}{% endblock %}
{% block content %}
<header>
<h1><span>{{ t("scanner.form.heading") }}</span> <bdi>{{ vehicle.nickname }}</bdi>{{ t("scanner.form.heading_suffix") }}</h1>
{% if vehicle.plate %}
<p class="plate">{{ vehicle.plate }}</p>
{% endif %}
<p>{{ t("scanner.form.introduction") }}</p>
</header>
{% if vehicle.emergency_note %}
<div class="card note"><p>{{ t("scanner.form.emergency_note") }}</p><p dir="auto">{{ vehicle.emergency_note }}</p></div>
{% endif %}
{% if error_key %}
<p class="card error" role="alert">{{ icon("warning") }}{{ t(error_key) }}</p>
{% endif %}
{# Without an action, the form posts to the page's own URL, language included. #}
<form{% if not is_preview %} method="post"{% endif %}>
<input type="hidden" name="submissionId" value="{{ submission_id }}">
<div class="categories" role="radiogroup" aria-label="{{ t('scanner.form.categories') }}">
{% for category in vehicle.categories %}
<label>{{ disc(category) }}<span>{{ t("alerts.category." ~ category) }}</span><input type="radio" name="category" value="{{ category }}" required{% if is_preview and loop.first %} checked{% endif %}></label>
{% endfor %}
</div>
<div class="submit"><button class="button"{% if is_preview %} type="button"{% endif %}>{{ t("scanner.form.send") }}</button></div>
</form>
<p class="hint">{{ t("scanner.danger") }}</p>
{% endblock %}
