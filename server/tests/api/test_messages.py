from smtplib import SMTPException
from unittest.mock import Mock, patch

import pytest

from feedback.models import Message
from feedback.tasks import process_message
from tests.support.assertions import get_error


def test_a_suggested_correction_is_stored_with_its_context(install):
    response = install.send_message(kind="entryCorrection", text="kaza", entryId="house-noun", dialect="fogo")

    assert response.status_code == 201
    assert Message.objects.values_list("text", "entry_id", "dialect").get() == ("kaza", "house-noun", "fogo")


def test_the_mail_links_to_the_message_and_holds_none_of_its_text(install, mailoutbox):
    install.send_message(text="my private sentence")

    (mail,) = mailoutbox
    assert mail.to == ["maintainers@mantenha.test"]
    assert f"https://mantenha.test/admin/feedback/message/{Message.objects.get().pk}/change/" in mail.body
    assert "private" not in mail.message().as_string()


def test_a_repeated_message_is_stored_and_mailed_once(install, mailoutbox):
    status_codes = [install.send_message(id="same").status_code for _ in range(2)]
    process_message(Message.objects.get().pk)

    assert (status_codes, len(mailoutbox)) == ([201, 200], 1)


def test_a_message_stays_pending_after_a_mail_failure(no_worker, install):
    install.send_message()

    with (
        patch("feedback.services.notifications.send_mail", Mock(side_effect=SMTPException)),
        pytest.raises(SMTPException),
    ):
        process_message(Message.objects.get().pk)

    assert Message.objects.get().processed_at is None


@pytest.mark.parametrize(("text", "expected_code"), [(" ", "blank"), ("a" * 2001, "max_length")], ids=["blank", "long"])
def test_invalid_message_text_is_rejected(install, text, expected_code):
    assert get_error(install.send_message(text=text)) == (400, expected_code, "text")
