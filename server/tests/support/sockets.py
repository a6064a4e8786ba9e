"""Raw TCP servers on loopback, for faults below the level of HTTP and SQL."""

import select
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from socketserver import ThreadingTCPServer
from threading import Thread


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as probe:
        return int(probe.getsockname()[1])


@contextmanager
def serve_tcp(handle_connection: Callable[[socket.socket], None]) -> Iterator[int]:
    """Call `handle_connection` in a thread for each client, and yield the port."""

    def handle_request(connection: socket.socket, *_args: object) -> None:
        with suppress(OSError):
            handle_connection(connection)

    with ThreadingTCPServer(("127.0.0.1", 0), handle_request) as server:  # type: ignore[arg-type]
        server.daemon_threads = True
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield server.server_address[1]
        finally:
            server.shutdown()


class TcpProxy:
    """Forwards connections to `address`. While disabled, it closes old and new ones."""

    def __init__(self, address: tuple[str, int]) -> None:
        self._address = address
        self._is_enabled = True
        self._clients: list[socket.socket] = []

    def enable(self) -> None:
        self._is_enabled = True

    def disable(self) -> None:
        self._is_enabled = False
        for client in self._clients:
            with suppress(OSError):
                client.shutdown(socket.SHUT_RDWR)

    def forward_connection(self, client: socket.socket) -> None:
        if not self._is_enabled:
            return
        self._clients.append(client)
        with socket.create_connection(self._address) as upstream:
            peers = {client: upstream, upstream: client}
            while True:
                for sender in select.select(list(peers), [], [])[0]:
                    if not (data := sender.recv(65536)):
                        return
                    peers[sender].sendall(data)
