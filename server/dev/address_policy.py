from dormer.core.outbound import IpAddress, PublicHttpsPolicy


class LoopbackAllowedPolicy(PublicHttpsPolicy):
    """Also allows a receiver on the developer's own machine, with or without TLS."""

    def check_address(self, scheme: str, address: IpAddress) -> None:
        if not address.is_loopback:
            super().check_address(scheme, address)
