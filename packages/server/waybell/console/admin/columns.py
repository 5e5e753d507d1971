"""Building blocks for the columns of list pages."""

from django.db.models import Func, TextField, Value
from django.utils.html import format_html


class RegexpReplace(Func):
    function = "REGEXP_REPLACE"
    output_field = TextField()


def build_natural_order(field_name: str) -> Func:
    """Return a sort key in which numbers are padded to 8 digits, so that Bus 2 precedes Bus 11."""
    padded_text = RegexpReplace(field_name, Value(r"\d+"), Value(r"0000000\&"), Value("g"))
    return RegexpReplace(padded_text, Value(r"0*(\d{8})"), Value(r"\1"), Value("g"))


def render_badge(text: str, tone: str = "neutral") -> str:
    return format_html('<span class="badge is-{}">{}</span>', tone, text)


def render_link(text: str, url: str) -> str:
    return format_html('<a class="text-link" href="{}">{}</a>', url, text)
