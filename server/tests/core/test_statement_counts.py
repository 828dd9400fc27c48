from benchmarks.endpoints import measure_operations
from benchmarks.environment import Environment

# An import writes three tables, 200 rows per statement. Every list in the large dataset has over
# 5 more rows.
MAX_EXTRA_STATEMENTS = 3


async def count_statements(app, environment, exhibitor_count):
    measurements = await measure_operations(app, environment, exhibitor_count, repetition_count=1)
    return {name: measurement.statement_count for name, measurement in measurements.items()}


async def test_no_operation_issues_a_statement_per_row(app, settings, database, mail_sink):
    environment = Environment(settings, database, mail_sink)
    paths = app.openapi()["paths"]

    small_counts = await count_statements(app, environment, exhibitor_count=45)
    large_counts = await count_statements(app, environment, exhibitor_count=225)

    assert set(small_counts) == {
        f"{method.upper()} {path}" for path in paths for method in paths[path]
    }
    growing_operations = [
        name
        for name, count in large_counts.items()
        if count > small_counts[name] + MAX_EXTRA_STATEMENTS
    ]
    assert growing_operations == []
