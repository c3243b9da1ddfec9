"""The page on which a seller authorises the partner app."""

from typing import Annotated, Literal

import httpx
from fastapi import APIRouter, Form, HTTPException, Query
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import BaseModel, Field

from dev.simulators import stylesheet
from dev.simulators.shopee.catalogue import SHOP_NAME
from dev.simulators.shopee.platform import PARTNER_ID, CurrentPlatform
from dev.simulators.shopee.rendering import render_page

# These mirror the two addresses that a partner registers in Shopee's console.
CALLBACK_PATH = "/channels/shopee/callback"
PUSH_PATH = "/webhooks/shopee"

router = APIRouter()
router.include_router(stylesheet.router)


class AuthorizationRequest(BaseModel):
    partner_id: Annotated[int, Field(ge=PARTNER_ID, le=PARTNER_ID)]
    auth_type: Literal["seller"]
    response_type: Literal["code"]
    redirect_uri: Annotated[str, Field(pattern=f"^https?://.+{CALLBACK_PATH}$")]
    state: str = ""


AuthorizationQuery = Annotated[AuthorizationRequest, Query()]


@router.get("/auth")
async def show_authorization_page(platform: CurrentPlatform, _: AuthorizationQuery) -> HTMLResponse:
    options = "".join(
        f'<option value="{shop_id}">Shop {shop_id} again</option>'
        for shop_id in reversed(platform.shops)
    )
    return render_page("authorization", shop_name=SHOP_NAME, shop_options=options)


@router.post("/auth")
async def decide_authorization(
    platform: CurrentPlatform,
    request: AuthorizationQuery,
    shop: Annotated[str, Form()] = "new",
    decision: Annotated[Literal["confirm", "cancel"], Form()] = "confirm",
) -> RedirectResponse:
    """`shop` is `new` (with 30 days of orders), `empty` (without orders) or a shop's id."""
    parameters = {"state": request.state}
    if decision == "confirm":
        if shop in ("new", "empty"):
            push_url = request.redirect_uri.removesuffix(CALLBACK_PATH) + PUSH_PATH
            authorized_shop = platform.create_shop(push_url)
        elif shop.isdecimal() and int(shop) in platform.shops:
            authorized_shop = platform.shops[int(shop)]
        else:
            raise HTTPException(404, f"Shop {shop} does not exist.")
        if shop == "new":
            authorized_shop.add_history()
        code = platform.issue_code(authorized_shop)
        parameters |= {"code": code, "shop_id": str(authorized_shop.id)}
    return RedirectResponse(str(httpx.URL(request.redirect_uri, params=parameters)), 303)
