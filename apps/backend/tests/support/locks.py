from contextlib import contextmanager

from dev.processes import wait_until


@contextmanager
def lock_table(database, table_name, mode):
    """Hold a lock on the table, and yield a function that waits until a query is blocked by it."""
    waiters = "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    with database.transaction():
        database.execute(f"LOCK TABLE {table_name} IN {mode} MODE")
        yield lambda: wait_until(lambda: database.execute(waiters).fetchone())


def block_writes(database, table_name):
    return lock_table(database, table_name, "SHARE")


def block_reads(database, table_name):
    return lock_table(database, table_name, "ACCESS EXCLUSIVE")
