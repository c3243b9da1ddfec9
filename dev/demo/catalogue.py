from dataclasses import dataclass
from uuid import NAMESPACE_OID, UUID, uuid5


def derive_id(name: str) -> UUID:
    return uuid5(NAMESPACE_OID, f"jualan-demo/{name}")


@dataclass(frozen=True)
class DemoVariation:
    final_stock: int | None
    sales_weight: float
    label: str | None = None
    sku: str | None = None
    price: int | None = None


@dataclass(frozen=True)
class DemoProduct:
    name: str
    sku: str | None
    base_price: int
    image_name: str | None
    variations: tuple[DemoVariation, ...]

    @property
    def id(self) -> UUID:
        return derive_id(self.name)

    def get_variation_id(self, variation: DemoVariation) -> UUID:
        return derive_id(f"{self.name}/{variation.label}") if variation.label else self.id


TOTE_VARIATIONS = (
    DemoVariation(24, 11, "Red", "TOT-RED"),
    DemoVariation(12, 9, "Blue", "TOT-BLU", price=2700),
    DemoVariation(3, 4, "Natural", "TOT-NAT"),
)
SCARF_VARIATIONS = (
    DemoVariation(11, 5, "Indigo", "SCF-IND"),
    DemoVariation(7, 3, "Maroon", "SCF-MAR"),
)
SHIRT_VARIATIONS = (
    DemoVariation(8, 1, "S", "SHT-S"),
    DemoVariation(14, 1.5, "M", "SHT-M"),
    DemoVariation(9, 1, "L", "SHT-L"),
)

PRODUCTS = (
    DemoProduct("Tote Bag", "TOT-01", 2500, "product-tote", TOTE_VARIATIONS),
    DemoProduct("Sambal Bilis", "SAM-200", 1200, "product-sambal", (DemoVariation(31, 17),)),
    DemoProduct("Kopi Tenom", "KOP-250", 1850, "product-coffee", (DemoVariation(46, 15),)),
    DemoProduct("Batik Scarf", "SCF-01", 4500, "product-scarf", SCARF_VARIATIONS),
    DemoProduct("Pandan Candle", "CAN-PDN", 3200, "product-candle", (DemoVariation(2, 4),)),
    DemoProduct("Rattan Basket", "BAS-01", 5900, "product-basket", (DemoVariation(0, 2),)),
    DemoProduct("Gift Wrap", None, 300, None, (DemoVariation(None, 2),)),
    DemoProduct("Kelulut Honey", "HON-250", 3800, "product-honey", (DemoVariation(3, 4),)),
    DemoProduct("Enamel Mug", "MUG-01", 2200, "product-mug", (DemoVariation(27, 7),)),
    DemoProduct("Batik Shirt", "SHT-01", 8900, "product-shirt", SHIRT_VARIATIONS),
    DemoProduct("Songket Notebook", "NOT-A5", 1600, "product-notebook", (DemoVariation(35, 4),)),
    DemoProduct("Greeting Card", "CRD-01", 500, None, (DemoVariation(60, 2),)),
)
VARIATIONS = [(product, variation) for product in PRODUCTS for variation in product.variations]
