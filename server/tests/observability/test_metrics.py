import pytest
from pydantic import SecretStr

from kerbnote.push.gateway import PushOutcome, PushResult

METRICS_TOKEN = "a-token-for-the-scraper"


async def read_metrics(harness):
    harness.settings.metrics_token = SecretStr(METRICS_TOKEN)
    headers = {"Authorization": f"Bearer {METRICS_TOKEN}"}
    lines = (await harness.anonymous.get("/metrics", headers=headers)).text.splitlines()
    samples = (line.rsplit(" ", 1) for line in lines if not line.startswith("#"))
    return {name.removeprefix("kerbnote_"): float(value) for name, value in samples}


def set_push_outcome(harness, outcome):
    harness.services.push_gateway.decide_result = lambda _: PushResult(outcome, "Unavailable")


@pytest.mark.parametrize("authorization", ["", "Bearer ", "Bearer None"])
async def test_metrics_are_refused_while_no_token_is_configured(harness, authorization):
    response = await harness.anonymous.get("/metrics", headers={"Authorization": authorization})

    assert response.status_code == 401


async def test_session_token_does_not_open_the_metrics(harness, owner):
    harness.settings.metrics_token = SecretStr(METRICS_TOKEN)

    assert (await owner.get("/metrics")).status_code == 401


async def test_depth_and_delay_cover_a_waiting_push(harness, vehicle):
    await harness.create_scanner().submit_alert(vehicle)
    harness.skip_time(seconds=7)

    metrics = await read_metrics(harness)

    assert metrics['outbox_depth{outbox="push"}'] == 1
    assert metrics['outbox_delay_seconds{outbox="push"}'] == 7


async def test_latency_runs_from_the_alert_to_the_accepted_retry(harness, vehicle):
    set_push_outcome(harness, PushOutcome.TRANSIENT_FAILURE)
    await harness.send_alert(vehicle)
    set_push_outcome(harness, PushOutcome.ACCEPTED)
    await harness.advance_clock(seconds=10)

    assert (await read_metrics(harness))['push_latency_seconds{percentile="99"}'] == 10


async def test_failed_push_is_counted_for_five_minutes(harness, vehicle):
    set_push_outcome(harness, PushOutcome.PERMANENT_FAILURE)
    await harness.send_alert(vehicle)

    recent_metrics = await read_metrics(harness)
    harness.skip_time(minutes=5)
    later_metrics = await read_metrics(harness)

    name = 'recent_pushes{state="failed"}'
    assert (recent_metrics[name], later_metrics[name]) == (1, 0)


async def test_failing_mail_is_counted_as_retrying(harness, owner):
    harness.services.mailer.failure = OSError("connection refused")
    await owner.post_json("/account/email/confirmation/request")
    await harness.advance_clock(seconds=20)

    metrics = await read_metrics(harness)

    assert metrics['outbox_retrying{outbox="mail"}'] == 1
    assert metrics['outbox_delay_seconds{outbox="mail"}'] == 20
