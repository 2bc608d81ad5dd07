from tests.support.access import AccessCase


async def build_access_cases(owner, fleet_item, booking):
    body = {"name": "Ivy Invitee", "email": "ivy@example.com", "role": "staff"}
    url = f"/staff/{(await owner.post_json('/staff', body))['id']}"
    return [
        AccessCase("list_staff_members", "/staff", "staff"),
        AccessCase("invite_staff_member", "/staff", "owner", request={"json": body}),
        AccessCase("resend_invitation", f"{url}/resend", "owner", names_record=True),
        AccessCase(
            "change_staff_role",
            url,
            "owner",
            names_record=True,
            request={"json": {"role": "owner"}},
        ),
        AccessCase("remove_staff_member", url, "owner", names_record=True),
        AccessCase("update_profile", "/profile", "staff", request={"json": {"name": "Sam"}}),
        AccessCase("delete_account", "/account", "account"),
    ]
