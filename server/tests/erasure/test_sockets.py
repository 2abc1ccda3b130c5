async def test_deletion_closes_the_sockets_of_the_user(client, open_socket, worker_urls, user):
    socket = await open_socket(worker_urls[0], user)

    await client.delete("/me")

    assert await socket.receive_close_code() == 4401
