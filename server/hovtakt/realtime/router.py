from fastapi import APIRouter, WebSocket

from hovtakt.realtime.server import SocketServer

router = APIRouter()


@router.websocket("/live")
async def serve_live_socket(websocket: WebSocket) -> None:
    """The first message authenticates, so that no token appears in a URL or an access log."""
    socket_server: SocketServer = websocket.app.state.socket_server
    await socket_server.serve_socket(websocket)
