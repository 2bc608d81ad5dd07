async def send_message(client, text):
    return await client.post_json("/assistant/messages", {"text": text})


async def post_apply(client, message):
    return await client.post(f"/assistant/messages/{message['id']}/apply")


async def send_and_apply(client, text):
    message = await send_message(client, text)
    assert message["proposal"], message["text"]
    return await client.post_json(f"/assistant/messages/{message['id']}/apply")
