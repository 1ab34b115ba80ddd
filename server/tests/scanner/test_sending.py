import socket

import pytest

from kerbnote.core.database import create_engine
from tests.support.pages import get_page_path, read_field_values, read_heading, read_text


async def test_sending_leads_to_owner_notified(scanner, vehicle):
    redirect = await scanner.submit_alert(vehicle, "flat_tyre")

    response = await scanner.send(redirect.next_request)

    assert read_text(response).startswith("Owner notified Flat tyre · Blue hatch")


async def test_repeated_submission_id_leads_to_the_first_status(scanner, vehicle):
    first = await scanner.submit_alert(vehicle, submission_id="same")

    second = await scanner.submit_alert(vehicle, submission_id="same")

    assert second.headers["location"] == first.headers["location"]


async def test_please_wait_shows_the_time_left(harness, scanner, vehicle):
    await scanner.submit_alert(vehicle)
    harness.skip_time(seconds=25)

    response = await scanner.submit_alert(vehicle)

    assert (response.status_code, response.headers["retry-after"]) == (429, "95")
    assert read_heading(response) == "Please wait"
    assert "You can send it in1:35" in read_text(response)


async def test_please_wait_keeps_the_submission(scanner, vehicle):
    await scanner.submit_alert(vehicle)

    response = await scanner.submit_alert(vehicle, "emergency", submission_id="second")

    assert read_field_values(response, "category") == ["emergency"]
    assert read_field_values(response, "submissionId") == ["second"]


async def test_muted_category_is_refused_with_the_form(scanner, ultimate_owner):
    vehicle = await ultimate_owner.create_vehicle()
    await ultimate_owner.patch_json("/preferences", mutedCategories=["bad_parking"])

    response = await scanner.submit_alert(vehicle, "bad_parking")

    assert response.status_code == 422
    assert "this vehicle doesn’t take that alert" in read_text(response)
    assert await ultimate_owner.list_alerts() == []


@pytest.mark.parametrize(
    ("form", "message"),
    [
        ({"submissionId": "a"}, "Choose what is wrong"),
        ({"category": "on_fire", "submissionId": "a"}, "Please choose again"),
        ({"category": "emergency"}, "Please choose again"),
        ({"category": "emergency", "submissionId": "a\0"}, "Please choose again"),
        ({"category": "emergency", "submissionId": "a" * 65}, "Please choose again"),
    ],
)
async def test_malformed_submission_returns_the_form_with_a_reason(scanner, vehicle, form, message):
    response = await scanner.post(get_page_path(vehicle), data=form)

    assert response.status_code == 422
    assert f"Nothing was sent. {message}" in read_text(response)


async def test_oversized_submission_returns_413(scanner, vehicle):
    response = await scanner.submit_alert(vehicle, submission_id="a" * 300_000)

    assert response.status_code == 413


@pytest.fixture
def stop_database(harness):
    """Return a function that points the application at a port which refuses connections."""
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        url = f"postgresql://kerbnote@127.0.0.1:{unused_socket.getsockname()[1]}/kerbnote"
        runtime, refused_engine = harness.runtime, create_engine(url, pool_size=1)
        engines = runtime.engine, runtime.autocommit_engine, runtime.pipeline_engine

        def replace_engines():
            runtime.engine = runtime.autocommit_engine = runtime.pipeline_engine = refused_engine

        yield replace_engines
        runtime.engine, runtime.autocommit_engine, runtime.pipeline_engine = engines


async def test_form_asks_to_try_again_while_the_database_is_down(scanner, vehicle, stop_database):
    stop_database()

    response = await scanner.get(get_page_path(vehicle))

    assert (response.status_code, read_heading(response)) == (503, "Please try again")


async def test_status_asks_to_try_again_while_the_database_is_down(scanner, vehicle, stop_database):
    redirect = await scanner.submit_alert(vehicle)
    stop_database()

    response = await scanner.send(redirect.next_request)

    assert (response.status_code, read_heading(response)) == (503, "Please try again")


async def test_submission_can_be_resent_while_the_database_is_down(scanner, vehicle, stop_database):
    stop_database()

    response = await scanner.submit_alert(vehicle, "emergency", submission_id="kept")

    assert response.status_code == 503
    assert "We couldn’t confirm that your alert was sent" in read_text(response)
    assert read_field_values(response, "submissionId") == ["kept"]
