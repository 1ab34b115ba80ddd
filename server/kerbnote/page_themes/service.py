from functools import partial

from kerbnote.access.service import VehicleGrant
from kerbnote.codes.service import get_own_code
from kerbnote.core.i18n import Language
from kerbnote.core.runtime import UnitOfWork
from kerbnote.page_themes.schemas import PageTheme
from kerbnote.scanner.pages import render_form_preview
from kerbnote.scanner.targets import SELECT_TARGET_ROW, build_target
from kerbnote.scanner.themes import THEMES, ColorScheme
from kerbnote.tiers.entitlements import Feature, require_feature


async def render_page_themes(
    uow: UnitOfWork, *, grant: VehicleGrant, language: Language
) -> list[PageTheme]:
    require_feature(grant.owner.tier, Feature.PAGE_THEMES)
    code = await get_own_code(uow, vehicle_id=grant.vehicle.id)
    row = (await uow.session.execute(SELECT_TARGET_ROW, {"qr_token": code.qr_token})).one()
    render_preview = partial(render_form_preview, build_target(row), language)
    return [
        PageTheme(
            id=theme_id,
            name=theme.name,
            background_color=theme.light.background,
            primary_color=theme.light.primary,
            light_html=render_preview(theme_id, ColorScheme.LIGHT),
            dark_html=render_preview(theme_id, ColorScheme.DARK),
        )
        for theme_id, theme in enumerate(THEMES)
    ]
