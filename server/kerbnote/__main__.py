from kerbnote.cli import cli

cli(prog_name="kerbnote")
