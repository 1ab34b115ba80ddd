from contextlib import contextmanager

from sqlalchemy import event, func, select, text

from kerbnote.models import metadata


async def count_rows(harness, model):
    return (await harness.execute(select(func.count()).select_from(model))).scalar_one()


async def dump_database(harness):
    """Return every row as text, except the throttle counters, which hold only hashes."""
    tables = [table.name for table in metadata.sorted_tables if table.name != "throttle_counters"]
    query = " UNION ALL ".join(f"SELECT '{name}' || t::text FROM {name} t" for name in tables)
    return set((await harness.execute(text(query))).scalars())


@contextmanager
def record_statements(harness):
    statements = []

    def record_statement(connection, cursor, statement, *args):
        statements.append(statement)

    engine = harness.runtime.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


@contextmanager
def record_write_commits(harness):
    """Yield a list that gets the SQL of each committed transaction that wrote a row."""
    transactions = []
    with record_statements(harness) as statements:

        def record_commit(connection):
            if any(not statement.startswith("SELECT") for statement in statements):
                transactions.append(statements.copy())
            statements.clear()

        engine = harness.runtime.engine.sync_engine
        event.listen(engine, "commit", record_commit)
        yield transactions
        event.remove(engine, "commit", record_commit)
