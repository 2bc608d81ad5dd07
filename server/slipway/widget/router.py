from html import escape

from fastapi import APIRouter, Request, Response

from slipway.accounts.dependencies import StaffContext
from slipway.core.dependencies import PublicContext
from slipway.pages.responses import create_page_response
from slipway.widget import public_router
from slipway.widget.catalog import list_widget_items
from slipway.widget.dependencies import WidgetKey, find_business
from slipway.widget.responses import WidgetSetup

router = APIRouter(tags=["widget"])
router.include_router(public_router.router)


@router.get("/book/{widgetKey}", include_in_schema=False)
async def get_widget_page(
    request: Request, context: PublicContext, widget_key: WidgetKey
) -> Response:
    status_code = 200 if await find_business(context, widget_key) else 404
    return create_page_response(request, "widget", is_embeddable=True, status_code=status_code)


@router.get("/business/widget")
async def get_widget_setup(context: StaffContext) -> WidgetSetup:
    public_url, widget_key = context.settings.public_url, context.business.widget_key
    script_url = escape(f"{public_url}/embed.js")
    return WidgetSetup(
        booking_url=f"{public_url}/book/{widget_key}",
        embed_code=f'<script src="{script_url}" data-widget-key="{widget_key}" async></script>',
        listed_fleet_item_count=len(await list_widget_items(context)),
    )
