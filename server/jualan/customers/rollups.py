from jualan.businesses.transaction import BusinessTransaction


def update_customers(transaction: BusinessTransaction, phones: set[str | None]) -> None:
    """Bring the customers with these E.164 numbers up to date with their orders."""
