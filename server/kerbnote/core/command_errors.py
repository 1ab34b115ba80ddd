"""Turns an operator's setup mistake into one line on stderr and exit status 1."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from pydantic import ValidationError
from pydantic_settings import BaseSettings

from kerbnote.core.error_handlers import DATABASE_ERRORS, is_database_unavailable


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def check_settings(*settings_classes: type[BaseSettings]) -> None:
    """Exit with the name of every missing or invalid environment variable, never its value."""
    problems = []
    for settings_class in settings_classes:
        try:
            settings_class()
        except ValidationError as error:
            prefix = settings_class.model_config.get("env_prefix", "")
            for item in error.errors():
                name = f"{prefix}{item['loc'][0]}".upper() if item["loc"] else f"{prefix}*"
                problems.append(name if item["type"] == "missing" else f"{name} ({item['msg']})")
    if problems:
        exit_with_error(f"missing or invalid settings: {', '.join(dict.fromkeys(problems))}")


@contextmanager
def exit_on_database_outage() -> Iterator[None]:
    try:
        yield
    except DATABASE_ERRORS as error:
        if not is_database_unavailable(error):
            raise
        exit_with_error(f"the database at DATABASE_URL is unavailable: {error}")
