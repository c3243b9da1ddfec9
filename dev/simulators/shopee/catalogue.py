"""The items and buyers of every simulated shop. Prices are in sen."""

from typing import NamedTuple

SHOP_NAME = "Kedai Demo Official"


class Listing(NamedTuple):
    item_id: int
    item_name: str
    item_sku: str
    price: int
    opening_stock: int
    model_id: int = 0
    model_name: str = ""
    model_sku: str = ""

    @property
    def sku(self) -> str:
        return self.model_sku or self.item_sku


class Buyer(NamedTuple):
    username: str
    name: str
    phone: str
    address: str
    shipping_fee: int


LISTINGS = (
    Listing(24100001, "Batik Tote Bag", "BTK", 3290, 40, 88100011, "Indigo", "BTK-IND"),
    Listing(24100001, "Batik Tote Bag", "BTK", 3490, 25, 88100012, "Maroon", "BTK-MRN"),
    Listing(24100002, "Tudung Bawal Satin", "TDG", 2590, 60, 88100021, "Dusty Pink", "TDG-PNK"),
    Listing(24100002, "Tudung Bawal Satin", "TDG", 2590, 45, 88100022, "Emerald", "TDG-EMR"),
    Listing(24100003, "Kurta Cotton", "KRT", 5900, 18, 88100031, "Navy,M", "KRT-NVY-M"),
    Listing(24100003, "Kurta Cotton", "KRT", 5900, 22, 88100032, "Navy,L", "KRT-NVY-L"),
    Listing(24100003, "Kurta Cotton", "KRT", 6200, 12, 88100033, "Sage,L", "KRT-SGE-L"),
    Listing(24100004, "Sambal Bilis Garing 200g", "SBG-200", 1490, 120),
    Listing(24100005, "Ipoh White Coffee (15 sachets)", "IWC-15", 1999, 80),
    Listing(24100006, "Madu Kelulut 250g", "MKL-250", 4500, 30),
    Listing(24100007, "Pandan Soy Candle", "PSC-01", 2800, 35),
    Listing(24100008, "Mengkuang Coaster Set", "", 1200, 50),
)

BUYERS = (
    Buyer("nurul.izzah", "Nurul Izzah", "60120000141", "12 Jalan Kenanga, 40000 Shah Alam", 490),
    Buyer("weijie_88", "Tan Wei Jie", "60160000272", "8 Lorong Kinta, 10400 George Town", 490),
    Buyer("kavitha.r", "Kavitha Raman", "60170000353", "31 Jalan Chempaka, 31400 Ipoh", 490),
    Buyer("amirulhakim", "Amirul Hakim", "60130000484", "5 Jalan Molek 2, 81100 Johor Bahru", 490),
    Buyer("dayang_kch", "Dayang Suraya", "60190000515", "77 Jalan Song, 93350 Kuching", 1290),
    Buyer(
        "meiling.shop", "Wong Mei Ling", "60180000626", "3 Jalan Gaya, 88000 Kota Kinabalu", 1290
    ),
    Buyer("farah_aqilah", "Farah Aqilah", "60140000737", "21 Jalan Beserah, 25300 Kuantan", 490),
)

# The carrier's name and the prefix of its tracking numbers.
CARRIERS = (("SPX Express", "SPXMY0"), ("J&T Express", "63"), ("Ninja Van", "NVMYSP"))
