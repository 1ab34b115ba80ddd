from sqlalchemy import func, select, text

from kerbnote.models import metadata


async def count_rows(harness, model):
    return (await harness.execute(select(func.count()).select_from(model))).scalar_one()


async def dump_database(harness):
    """Return every row as text, except the throttle counters, which hold only hashes."""
    tables = [table.name for table in metadata.sorted_tables if table.name != "throttle_counters"]
    query = " UNION ALL ".join(f"SELECT '{name}' || t::text FROM {name} t" for name in tables)
    return set((await harness.execute(text(query))).scalars())
