"""The words that people use for the import's columns and colours, in the supported languages."""

import re
from enum import StrEnum

from kerbnote.core.fields import fold_text
from kerbnote.vehicles.models import VehicleColour


class Column(StrEnum):
    NICKNAME = "nickname"
    PLATE = "plate"
    COLOUR = "colour"
    DRIVER_EMAIL = "driverEmail"


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case, accents and punctuation."""
    return re.findall(r"[^\W_]+", fold_text(text))


def normalize_heading(heading: str) -> str:
    """Return the lookup key of `heading`, without a remark such as "(optional)"."""
    return "".join(split_words(heading.partition("(")[0]))


def _index_headings(headings: dict[Column, str]) -> dict[str, Column]:
    return {
        normalize_heading(heading): column
        for column, column_headings in headings.items()
        for heading in column_headings.split(",")
    }


SPECIFIC_HEADINGS = _index_headings(
    {
        Column.NICKNAME: "nickname, vehicle nickname, vehicle name, apodo, Spitzname, surnom",
        Column.PLATE: (
            "plate, number plate, plate number, licence plate, license plate, registration, "
            "registration number, registration no, registration plate, vehicle registration, "
            "reg, reg no, reg number, VRM, VRN, matrícula, Kennzeichen, Kfz-Kennzeichen, plaque, "
            "immatriculation, plaque d'immatriculation"
        ),
        Column.COLOUR: "colour, color, vehicle colour, vehicle color, Farbe, couleur",
        Column.DRIVER_EMAIL: (
            "driver e-mail, driver's e-mail, driver e-mail address, correo del conductor, "
            "E-Mail des Fahrers, Fahrer-E-Mail, e-mail du conducteur"
        ),
    }
)
EMAIL_HEADINGS = _index_headings(
    {Column.DRIVER_EMAIL: "e-mail, e-mail address, correo, correo electrónico, E-Mail-Adresse"}
)
GENERIC_HEADINGS = _index_headings(
    {
        Column.NICKNAME: "name, vehicle, van, nombre, vehículo, Fahrzeug, nom, véhicule",
        Column.DRIVER_EMAIL: "driver, conductor, Fahrer, conducteur",
    }
)
# In order of precedence: beside "E-mail", a "Driver" column holds names and is ignored.
HEADING_TABLES = (SPECIFIC_HEADINGS, EMAIL_HEADINGS, GENERIC_HEADINGS)

_COLOUR_WORDS = {
    "blue": "azul blau bleu bleue navy",
    "red": "rojo roja rot rouge",
    "green": "verde grün gruen vert verte",
    "orange": "naranja",
    "purple": "violet morado morada violeta lila violett violette",
    "teal": "turquoise turquesa türkis petrol",
    "black": "negro negra schwarz noir noire",
    "grey": "gray gris grau grise",
    "brown": "marrón braun marron brun",
    "white": "blanco blanca weiß blanc blanche",
    "silver": "plata plateado plateada silber argent argenté argentée",
    "yellow": "amarillo amarilla gelb jaune",
}
_COLOURS_BY_WORD = {
    word: VehicleColour(colour)
    for colour, synonyms in _COLOUR_WORDS.items()
    for word in split_words(f"{colour} {synonyms}")
}


def find_colour(text: str) -> VehicleColour | None:
    """Return the one colour that `text` names, such as "blue" for "Dark Blue", or `None`."""
    colours = {_COLOURS_BY_WORD[word] for word in split_words(text) if word in _COLOURS_BY_WORD}
    return colours.pop() if len(colours) == 1 else None
