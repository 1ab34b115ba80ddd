"""Reads the scanner's HTML responses."""

import re

from markupsafe import Markup


def read_text(response):
    """Return the text of the page's main element, with whitespace collapsed."""
    return Markup(re.search(r"<main>(.*)</main>", response.text, re.DOTALL)[1]).striptags()


def read_heading(response):
    return Markup(re.search(r"<h1>(.*)</h1>", response.text)[1]).striptags()


def read_field_values(response, name):
    return re.findall(rf'name="{name}" value="([^"]*)"', response.text)


def get_page_path(vehicle):
    return f"/s/{vehicle['qrToken']}"
