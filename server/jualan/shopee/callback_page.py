"""The page that the seller's browser shows after Shopee's authorisation, in English and Malay."""

from http import HTTPStatus
from string import Template

from fastapi.responses import HTMLResponse

from jualan.shopee.connections import CallbackFailure

HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}
CHECK_ICON = "M5 12.5l4.5 4.5L19 7.5"
ALERT_ICON = "M12 5.5v8M12 18.4v.1"

# Title, English text and Malay text. The key None is success.
TEXTS: dict[CallbackFailure | None, tuple[str, str, str]] = {
    None: (
        "Shopee is connected",
        "Your last 30 days of orders are on their way. Close this page and go back to Jualan.",
        "Shopee telah disambungkan. Tutup halaman ini dan kembali ke Jualan.",
    ),
    "expired": (
        "This link has expired",
        "It works only once. Go back to Jualan and check Channels, or connect again.",
        "Pautan ini telah tamat tempoh. Kembali ke Jualan dan semak Saluran, atau sambung semula.",
    ),
    "declined": (
        "Shopee is not connected",
        "Shopee did not give permission. Go back to Jualan to try again.",
        "Shopee tidak memberi kebenaran. Kembali ke Jualan untuk mencuba lagi.",
    ),
    "shop_in_use": (
        "This shop is already in use",
        "It is connected to another business on Jualan. Disconnect it there, then try again.",
        "Kedai ini disambungkan kepada perniagaan lain. Putuskan sambungan itu dan cuba lagi.",
    ),
    "several_shops": (
        "Choose one shop",
        "A business connects to one Shopee shop. Go back to Jualan and authorise only that shop.",
        "Satu perniagaan untuk satu kedai Shopee. Kembali ke Jualan dan pilih satu kedai sahaja.",
    ),
    "exchange_failed": (
        "We could not finish connecting",
        "Shopee did not confirm the connection. Go back to Jualan and try again in a moment.",
        "Shopee tidak mengesahkan sambungan. Kembali ke Jualan dan cuba sebentar lagi.",
    ),
}

PAGE = Template("""<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>$title · Jualan</title>
<style>
  :root { color-scheme: light dark; --page: #f9f9ff; --card: #fff; --text: #1b2030;
    --muted: #5b6478; --brand: #0060d6; }
  @media (prefers-color-scheme: dark) { :root { --page: #0f121a; --card: #1b2030; --text: #f2f4fa;
    --muted: #a6aec2; --brand: #6cb0ff; } }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: var(--text);
    background: var(--page); font: 16px/1.5 Inter, system-ui, sans-serif; }
  main { margin: 16px; padding: 32px 24px; max-width: 340px; border-radius: 20px;
    background: var(--card); text-align: center; box-shadow: 0 4px 24px #1b203014; }
  svg { width: 36px; padding: 18px; border-radius: 50%; fill: none; stroke-width: 2.5;
    stroke-linecap: round; stroke-linejoin: round; }
  .success { background: #dff7e7; stroke: #12753d; }
  .failure { background: #fff0d6; stroke: #8a5200; }
  h1 { margin: 16px 0 8px; font-size: 22px; line-height: 1.25; }
  [lang=ms] { color: var(--muted); font-size: 14px; }
  footer { margin-top: 24px; color: var(--brand); font-weight: 700; }
</style>
<main>
  <svg class="$tone" viewBox="0 0 24 24" aria-hidden="true"><path d="$icon"/></svg>
  <h1>$title</h1>
  <p>$english_text</p>
  <p lang="ms">$malay_text</p>
  <footer>Jualan</footer>
</main>
</html>
""")


def render_callback_page(failure: CallbackFailure | None = None) -> HTMLResponse:
    title, english_text, malay_text = TEXTS[failure]
    page = PAGE.substitute(
        title=title,
        english_text=english_text,
        malay_text=malay_text,
        tone="failure" if failure else "success",
        icon=ALERT_ICON if failure else CHECK_ICON,
    )
    return HTMLResponse(page, HTTPStatus.BAD_REQUEST if failure else HTTPStatus.OK, HEADERS)
