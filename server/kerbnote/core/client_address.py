from ipaddress import IPv6Address, ip_address, ip_network

from starlette.requests import HTTPConnection


def get_client_address(connection: HTTPConnection) -> str:
    """Return the client's IPv4 address or IPv6 /64. Hash it before storing; never log it."""
    host = connection.client.host if connection.client else ""
    if ":" not in host:
        return host
    try:
        address = ip_address(host)
    except ValueError:  # A trusted proxy may forward an opaque identifier.
        return host
    if isinstance(address, IPv6Address) and address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ip_network((address.packed, 64), strict=False))
