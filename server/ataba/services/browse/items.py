"""Item responses."""

from ataba.domain.money import format_money
from ataba.models.catalog.item import Item
from ataba.models.deals.flash_sale import FlashSale
from ataba.schemas.catalog.items import ItemFlashSale, ItemResponse
from ataba.services.photos.urls import build_photo_url
from ataba.services.search.items import FoundItem


def build_item_response(
    item: Item | FoundItem, currency: str, flash_sale: FlashSale | None = None
) -> ItemResponse:
    """`flash_sale` must be live. It is omitted if the item's price has dropped to the sale price or below."""
    item_flash_sale = None
    if flash_sale is not None and flash_sale.sale_price < item.price:
        item_flash_sale = ItemFlashSale(
            sale_price=format_money(flash_sale.sale_price, currency),
            ends_at=flash_sale.ends_at,
            remaining_count=flash_sale.stock_cap - flash_sale.sold_count,
        )
    return ItemResponse(
        id=item.id,
        store_id=item.store_id,
        section_id=item.section_id,
        name_en=item.name_en,
        name_ar=item.name_ar,
        description_en=item.description_en,
        description_ar=item.description_ar,
        photo_url=build_photo_url(item.photo_id),
        currency=currency,
        price=format_money(item.price, currency),
        in_stock=item.in_stock,
        addon_groups=item.addon_groups,
        flash_sale=item_flash_sale,
    )
