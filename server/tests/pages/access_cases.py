from tests.support.access import AccessCase


async def build_access_cases(owner, jet_ski, booking):
    return [
        AccessCase("get_asset", "/assets/index.js", "public"),
        AccessCase("get_embed_script", "/embed.js", "public"),
    ]
