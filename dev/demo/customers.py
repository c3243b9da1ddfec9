"""Fictional customers."""

from dataclasses import dataclass
from itertools import product
from random import Random

from jualan.money import Country


@dataclass(frozen=True)
class DemoCustomer:
    name: str
    phone: str
    country: Country
    street: str
    city: str

    @property
    def address(self) -> str:
        return f"{self.street} {self.city}"


REGULAR_CUSTOMERS = {
    customer.name: customer
    for customer in (
        DemoCustomer(
            "Nurul Aisyah", "+60 12-345 6789", "MY", "7, Jalan Setiabakti 9, 50490", "Kuala Lumpur"
        ),
        DemoCustomer(
            "Rachel Tan", "+65 8123 4470", "SG", "Blk 88 Tampines Ave 4, #11-02,", "Singapore"
        ),
        DemoCustomer(
            "Lim Mei Ling", "+60 16-720 3318", "MY", "52, Lorong Kinta, 10400", "George Town"
        ),
        DemoCustomer(
            "Farah Nadia",
            "+60 13-482 7710",
            "MY",
            "18, Jalan Anggerik Vanilla 31/98, Kota Kemuning, 40460",
            "Shah Alam",
        ),
        DemoCustomer(
            "Hajah Rosnah", "+673 712 4056", "BN", "No. 9, Simpang 41, Kampung Kiulap,", "Gadong"
        ),
        DemoCustomer("Arjun Pillai", "+60 17-663 9024", "MY", "3, Jalan Tengku Kelana,", "Klang"),
        DemoCustomer("Amirul Hakim", "+60 19-254 8861", "MY", "21, Jalan Beserah,", "Kuantan"),
        DemoCustomer("Kavitha Raj", "+60 14-908 1275", "MY", "66, Jalan Rasah,", "Seremban"),
        DemoCustomer("Daniel Wong", "+60 12-880 4152", "MY", "14, Jalan Song, 93350", "Kuching"),
    )
}

# Pairs of given names and family names that go together.
NAME_GROUPS = (
    (
        ("Siti", "Aiman", "Hana", "Irfan", "Izzati", "Syafiq", "Nadia", "Haziq", "Liyana", "Zul"),
        ("Abdullah", "Hassan", "Yusof", "Zainal", "Osman", "Razak", "Kamal", "Idris", "Salleh"),
    ),
    (
        ("Jasmine", "Kelvin", "Michelle", "Jason", "Grace", "Marcus", "Chloe", "Ivan"),
        ("Koh", "Lee", "Ng", "Chong", "Teoh", "Goh", "Yap"),
    ),
    (("Priya", "Suresh", "Anjali", "Vikram", "Deepa"), ("Nair", "Kumar", "Menon", "Rao")),
)
STREET_NAMES = ("Melati", "Kenanga", "Cempaka", "Meranti", "Seroja", "Dahlia", "Angsana")
POSTCODES_BY_CITY = {
    "Kuala Lumpur": "56000",
    "Petaling Jaya": "47300",
    "Shah Alam": "40150",
    "Johor Bahru": "81100",
    "Melaka": "75450",
    "George Town": "11600",
    "Kota Bharu": "15200",
    "Kota Kinabalu": "88300",
}


def generate_customer(random: Random, name: str) -> DemoCustomer:
    country: Country = random.choices(("MY", "SG", "BN"), (88, 8, 4))[0]
    digits = f"{random.randint(200, 899)} {random.randint(1000, 9999)}"
    number = random.randint(1, 98)
    if country == "SG":
        street = f"Blk {number + 200} Bishan St 23, #08-{number:02},"
        return DemoCustomer(name, f"+65 8{digits}", country, street, "Singapore")
    if country == "BN":
        street = f"No. {number}, Simpang {number + 30}, Jalan Muara,"
        return DemoCustomer(name, f"+673 8{digits[1:]}", country, street, "Bandar Seri Begawan")
    city, postcode = random.choice(list(POSTCODES_BY_CITY.items()))
    street = f"{number}, Jalan {random.choice(STREET_NAMES)} {random.randint(1, 12)}, {postcode}"
    return DemoCustomer(name, f"+60 1{random.choice('23679')}-{digits}", country, street, city)


def generate_customers(random: Random) -> list[DemoCustomer]:
    """Return the customers to draw from. Regular customers appear twice, to order more often."""
    names = [" ".join(parts) for group in NAME_GROUPS for parts in product(*group)]
    return [generate_customer(random, name) for name in names] + 2 * [*REGULAR_CUSTOMERS.values()]
