from tests.dev.stack_client import configure_fake, post_json, run_temporary_stack, sign_in

EMAIL = "private-address@example.com"
SEARCH = {"prompt": "xylophone family drama", "region": "US"}
# The mail fake prints this line in place of sending the email.
MAIL_FAKE_PREFIX = "Sign-in code for"


def test_logs_hold_no_prompt_email_code_or_token(tmp_path):
    log_path = tmp_path / "stack.log"
    with log_path.open("a") as log, run_temporary_stack(log) as stack:
        code, token = sign_in(stack, EMAIL)
        configure_fake(stack, "film-database", failure_status=500)
        responses = [post_json(stack, "/search", SEARCH, token)]
        configure_fake(stack, "film-database")
        responses.append(post_json(stack, "/search", SEARCH, token))
        configure_fake(stack, "model", failure="server_error")
        responses.append(post_json(stack, "/search", SEARCH, token))
        configure_fake(stack, "mail", fail=True)
        responses.append(post_json(stack, "/auth/code", {"email": f"other-{EMAIL}"}))
        responses.append(post_json(stack, "/auth/verify", {"email": EMAIL, "code": code}))
        responses.append(post_json(stack, "/search", SEARCH, f"{token}altered"))

    lines = log_path.read_text().splitlines()
    server_log = "\n".join(line for line in lines if not line.startswith(MAIL_FAKE_PREFIX))
    assert [response.status_code for response in responses] == [503, 200, 503, 503, 400, 401]
    assert "A model call failed" in server_log
    assert [text for text in ("xylophone", EMAIL, code, token) if text in server_log] == []
