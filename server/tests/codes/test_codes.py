import pytest
from hypothesis import given, strategies

from kerbnote.codes import service
from kerbnote.codes.tokens import SHORT_CODE_ALPHABET, format_short_code, normalize_short_code


@pytest.mark.parametrize("typed", ["7k4m q01d", "7K4M-Q01D", " 7K4M–QOID ", "7k4mqold"])
def test_typed_short_code_is_normalized(typed):
    assert normalize_short_code(typed) == "7K4MQ01D"


@given(strategies.text(SHORT_CODE_ALPHABET, min_size=8, max_size=8))
def test_printed_short_code_reads_back_unchanged(short_code):
    assert normalize_short_code(format_short_code(short_code)) == short_code


async def test_short_code_collision_is_retried(harness, monkeypatch):
    short_codes = iter(["AAAAAAAA", "AAAAAAAA", "BBBBBBBB"])
    monkeypatch.setattr(service, "generate_short_code", lambda: next(short_codes))

    async with harness.runtime.open_unit_of_work() as uow:
        codes = await service.create_codes(uow, vehicle_ids=[None, None], batch="first")

    assert [code.short_code for code in codes] == ["AAAAAAAA", "BBBBBBBB"]
