{# A notice that keeps the submission, whose ID makes sending it again idempotent. #}
{% extends "notice.html" %}
{% block action %}
{% if wait_seconds %}
<div class="card countdown"><p>{{ t("scanner.wait.time_left") }}</p><p id="countdown" role="timer" data-seconds="{{ wait_seconds }}">{{ "%d:%02d" % (wait_seconds // 60, wait_seconds % 60) }}</p></div>
{% endif %}
<form method="post">
<input type="hidden" name="submissionId" value="{{ submission.submission_id }}">
<input type="hidden" name="category" value="{{ submission.category }}">
<button class="button">{{ t("scanner.send_category", category=t("alerts.category." ~ submission.category)) }}</button>
</form>
<p class="hint"><a href="">{{ t("scanner.change_category") }}</a></p>
{% endblock %}
