from pydantic import Field

from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema
from kerbnote.scanner.themes import ThemeName


class PageTheme(Schema):
    id: int = Field(description="The value of a vehicle's themeId.")
    name: ThemeName
    background_color: str
    primary_color: str
    light_html: str = Field(description="The vehicle's scanner page, inert and without its code.")
    dark_html: str


class PageThemePage(Page[PageTheme]):
    pass
