from kerbnote.codes.models import Code
from kerbnote.codes.tokens import build_qr_url, format_short_code
from kerbnote.core.settings import Settings
from kerbnote.stickers.artwork.design import PrintedCode


def build_printed_code(settings: Settings, code: Code) -> PrintedCode:
    return PrintedCode(build_qr_url(settings, code.qr_token), format_short_code(code.short_code))
