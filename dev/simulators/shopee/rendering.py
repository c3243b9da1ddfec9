from pathlib import Path
from string import Template

from fastapi.responses import HTMLResponse

PAGE_DIRECTORY = Path(__file__).parent / "pages"


def render_page(name: str, **html_values: str) -> HTMLResponse:
    """Render `pages/<name>.html`. The caller escapes `html_values`."""
    template = Template((PAGE_DIRECTORY / f"{name}.html").read_text(encoding="utf-8"))
    return HTMLResponse(template.safe_substitute(html_values))
