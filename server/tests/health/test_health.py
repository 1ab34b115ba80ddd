async def test_health_is_ok_while_the_database_answers(harness):
    assert await harness.anonymous.get_json("/health") == {"status": "ok"}
