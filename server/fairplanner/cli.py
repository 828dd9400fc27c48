def main() -> None:
    # Every spawned process, such as a file parser, imports this module again, so it stays light.
    from fairplanner.commands import run_command

    run_command()
