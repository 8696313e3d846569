from tests.factories.catalog_files import list_item_values, list_outcomes, plan_import

SHOPIFY_EXPORT = (
    "Handle,Title,Body (HTML),Type,Option1 Value,Variant Inventory Tracker,Variant Inventory Qty,"
    "Variant Inventory Policy,Variant Price,Variant Compare At Price,Image Src,Status\n"
    "honey,Honey,<style>p{}</style><p>Raw &amp; <b>pure</b></p><p>Local</p>,"
    "Pantry,250 g,shopify,4,deny,80,95,,active\n"
    "honey,,,,1 kg,shopify,0,deny,290,,,\n"
    "honey,,,,,,,,,,https://images.example.org/honey.jpg,\n"
    "dates,Dates,,Fruit,Default Title,,0,deny,60,,,active\n"
    "figs,Figs,,Fruit,Default Title,shopify,9,deny,70,,,draft\n"
)

WOOCOMMERCE_EXPORT = (
    "ID,Type,SKU,Name,Published,Short description,In stock?,Sale price,Regular price,Categories,Parent,"
    "Attribute 1 value(s)\n"
    '1,variable,mug,Mug,1,Glazed clay,1,,,"Home > Kitchen, Gifts",,"Blue, Red"\n'
    "2,variation,mug-blue,Mug - Blue,1,,1,40,45,,mug,Blue\n"
    "3,variation,mug-red,Mug,1,,0,,50,,id:1,Red\n"
    "4,simple,vase,Vase,-1,,1,,90,Gifts,,\n"
)


def test_shopify_variants_become_items():
    assert list_item_values(plan_import(SHOPIFY_EXPORT), "name_en", "price") == [
        ("Honey - 250 g", 80),
        ("Honey - 1 kg", 290),
        ("Dates", 60),
        ("Figs", 70),
    ]


def test_shopify_image_row_is_not_refused():
    assert list_outcomes(plan_import(SHOPIFY_EXPORT)) == ["new"] * 4


def test_shopify_variant_inherits_the_description_as_plain_text():
    assert plan_import(SHOPIFY_EXPORT).results[1].item.description_en == "Raw & pure Local"


def test_shopify_stock_follows_tracking_and_status():
    assert list_item_values(plan_import(SHOPIFY_EXPORT), "in_stock") == [(True,), (False,), (True,), (False,)]


def test_woocommerce_variations_become_items_at_their_regular_price():
    assert list_item_values(plan_import(WOOCOMMERCE_EXPORT), "name_en", "price") == [
        ("Mug - Blue", 45),
        ("Mug - Red", 50),
        ("Vase", 90),
    ]


def test_woocommerce_parent_row_is_not_refused():
    assert list_outcomes(plan_import(WOOCOMMERCE_EXPORT)) == ["new"] * 3


def test_woocommerce_section_is_the_last_part_of_the_first_category():
    assert [section.name_en for section in plan_import(WOOCOMMERCE_EXPORT).new_sections] == [
        "Kitchen",
        "Gifts",
    ]


def test_woocommerce_draft_is_sold_out():
    assert plan_import(WOOCOMMERCE_EXPORT).results[-1].item.in_stock is False
