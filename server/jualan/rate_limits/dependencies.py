from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_address(request: Request) -> str:
    """Return the client's IPv4 address or IPv6 network, as one subscriber holds a whole network."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if not isinstance(address, IPv6Address):
        return host
    network = ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientAddress = Annotated[str, Depends(get_client_address)]
