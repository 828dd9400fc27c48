def main() -> None:
    # Deferred, because every spawned process, such as a file parser, imports this module again.
    from fairplanner.commands import run_command

    run_command()
