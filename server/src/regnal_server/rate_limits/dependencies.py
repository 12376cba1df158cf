from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request


def group_address(host: str) -> str:
    """Reduce an IPv6 address to its /64 network, because one subscriber controls all of it."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def get_client_address(request: Request) -> str:
    return group_address(request.client.host if request.client else "")


ClientAddress = Annotated[str, Depends(get_client_address)]
