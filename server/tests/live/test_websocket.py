import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from tests.support.live import connect_live, receive_event, serve_worker


@pytest.fixture
async def other_worker_url(harness):
    """A worker that shares only the database with the one that `harness` sends requests to."""
    async with harness.worker.run_in_background(), serve_worker(harness) as base_url:
        yield base_url


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_event(websocket)
    return closure.value.rcvd.code


async def test_new_alert_reaches_a_socket_on_another_worker(
    harness, owner, vehicle, other_worker_url
):
    async with connect_live(other_worker_url, owner) as websocket:
        alert_id = await harness.send_alert(vehicle)

        assert await receive_event(websocket) == {
            "type": "alert.created",
            "alertId": alert_id,
            "vehicleId": vehicle["id"],
        }


async def test_acknowledgement_is_announced(harness, owner, vehicle, other_worker_url):
    async with connect_live(other_worker_url, owner) as websocket:
        await owner.post_json(f"/alerts/{await harness.send_alert(vehicle)}/acknowledge")

        event_types = [(await receive_event(websocket))["type"] for _ in range(2)]

    assert event_types == ["alert.created", "alert.changed"]


async def test_socket_gets_no_event_of_another_account(harness, owner, vehicle, other_worker_url):
    other_vehicle = await (await harness.create_account()).create_vehicle()
    async with connect_live(other_worker_url, owner) as websocket:
        await harness.send_alert(other_vehicle)
        own_alert_id = await harness.send_alert(vehicle)

        assert (await receive_event(websocket))["alertId"] == own_alert_id


async def test_sign_out_closes_the_socket(owner, other_worker_url):
    async with connect_live(other_worker_url, owner) as websocket:
        await owner.post_json("/auth/signout")

        assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "close_code"), [('{"token": "invalid"}', 4401), ("{", 4400), (b"\0", 4400)]
)
async def test_bad_first_message_closes_the_socket(other_worker_url, message, close_code):
    async with connect(f"{other_worker_url.replace('http', 'ws')}/live", proxy=None) as websocket:
        await websocket.send(message)

        assert await receive_close_code(websocket) == close_code


async def test_socket_is_told_to_refetch_after_the_listener_reconnects(
    harness, owner, other_worker_url
):
    async with connect_live(other_worker_url, owner) as websocket:
        await harness.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND application_name = 'kerbnote_events'"
            )
        )

        assert await receive_event(websocket) == {"type": "resync"}
