"""`kerbnote stickers`: batches of pre-printed stickers that owners link themselves."""

import re
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
from rich.progress import track
from sqlalchemy import exists, select

from kerbnote.codes.models import Code
from kerbnote.codes.service import create_codes
from kerbnote.core.command_errors import exit_with_error
from kerbnote.core.csv_export import format_csv
from kerbnote.core.fields import clean_text
from kerbnote.core.i18n import Language
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fulfilment.command_support import (
    OutputDirectory,
    run_transaction,
)
from kerbnote.fulfilment.exports import write_csv
from kerbnote.stickers.artwork.design import MAX_LABEL_LENGTH, Design, PrintedCode
from kerbnote.stickers.artwork.labels import check_label_printable
from kerbnote.stickers.artwork.palettes import StickerBackground
from kerbnote.stickers.artwork.pdf import write_sticker_pdf
from kerbnote.stickers.artwork.templates import StickerTemplate
from kerbnote.stickers.printed_codes import build_printed_code

MAX_BATCH_SIZE = 10_000

commands = typer.Typer(help="Produce pre-printed stickers.", no_args_is_help=True)


def parse_batch_name(value: str) -> str:
    if not re.fullmatch(r"[A-Za-z0-9][A-Za-z0-9_-]{0,31}", value):
        raise typer.BadParameter("use 1 to 32 letters, digits, hyphens and underscores")
    return value


def parse_label(value: str) -> str:
    label: str = clean_text(value)
    if len(label) > MAX_LABEL_LENGTH:
        raise typer.BadParameter(f"length={len(label)} is above {MAX_LABEL_LENGTH}")
    return label


@commands.command("generate")
def generate_batch(
    batch: Annotated[str, typer.Argument(callback=parse_batch_name, help="A new, unique name.")],
    count: Annotated[int, typer.Option(min=1, max=MAX_BATCH_SIZE, help="Number of stickers.")],
    output_directory: OutputDirectory = Path(),
    template: StickerTemplate = StickerTemplate.CLASSIC,
    background: StickerBackground = StickerBackground.ORANGE,
    language: Language = Language.EN,
    label: Annotated[str, typer.Option(callback=parse_label, help="Replaces the default.")] = "",
) -> None:
    """Create unlinked stickers, and write BATCH.pdf and the manifest BATCH.csv."""
    pdf_path, manifest_path = (output_directory / f"{batch}.{kind}" for kind in ("pdf", "csv"))
    for path in (pdf_path, manifest_path):
        if path.exists():
            exit_with_error(f"{path} already exists")
    output_directory.mkdir(parents=True, exist_ok=True)
    design = Design(template, background, language, label)

    # The files appear only after the commit, so that no sticker is printed with an unknown code.
    with TemporaryDirectory(dir=output_directory) as draft_directory:

        async def write_drafts(uow: UnitOfWork) -> None:
            check_label_printable(label)
            codes = await _create_batch_codes(uow, batch, count)
            _write_batch_files(Path(draft_directory), batch, design, codes)

        run_transaction(write_drafts)
        for path in (pdf_path, manifest_path):
            Path(draft_directory, path.name).rename(path)
    typer.echo(f"Wrote {pdf_path} and {manifest_path}")


async def _create_batch_codes(uow: UnitOfWork, batch: str, count: int) -> list[PrintedCode]:
    if await uow.session.scalar(select(exists().where(Code.batch == batch))):
        exit_with_error(f"batch={batch} already exists; choose another name")
    codes = await create_codes(uow, vehicle_ids=[None] * count, batch=batch)
    return [build_printed_code(uow.settings, code) for code in codes]


def _write_batch_files(
    directory: Path, batch: str, design: Design, codes: list[PrintedCode]
) -> None:
    with (directory / f"{batch}.pdf").open("wb") as output:
        pages = track(codes, description="Drawing stickers")
        write_sticker_pdf(output, design=design, codes=pages, title=f"Batch {batch}")
    rows = [(batch, page, code.short_code, code.url) for page, code in enumerate(codes, start=1)]
    write_csv(directory / f"{batch}.csv", format_csv(("batch", "page", "short_code", "url"), rows))
