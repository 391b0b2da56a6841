"""Publishes Cast devices with python-zeroconf, and withdraws the speaker on a line of input."""

import socket
import sys

from zeroconf import ServiceInfo, Zeroconf

SERVICE_TYPE = "_googlecast._tcp.local."
address = sys.argv[1]


def create_service(name, port, properties):
    return ServiceInfo(
        SERVICE_TYPE,
        f"{name}.{SERVICE_TYPE}",
        addresses=[socket.inet_aton(address)],
        port=port,
        properties=properties,
        server=f"{name}.local.",
    )


tv = create_service(
    "tv",
    int(sys.argv[2]),
    {"id": "AB12", "fn": "Søren's TV = 📺", "md": "Chromecast", "ca": "201221", "rs": ""},
)
speaker = create_service(
    "speaker", 8009, {"id": "cd34", "fn": "Kitchen", "md": "Nest Mini", "ca": "199172"}
)
group = create_service(
    "group",
    32187,
    {"id": "ef56-7890", "fn": "Downstairs", "md": "Google Cast Group", "ca": "199204"},
)

zeroconf = Zeroconf(interfaces=[address])
for service in (tv, speaker, group):
    zeroconf.register_service(service)
sys.stdin.readline()
zeroconf.unregister_service(speaker)
sys.stdin.readline()
