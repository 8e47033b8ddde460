"""The wording of the one-time code emails."""

from datetime import timedelta
from typing import Literal, NamedTuple

from flask import render_template

from maksab.mail.mailer import Mail
from maksab.schemas import Language

CodePurpose = Literal["sign_in", "delete_account"]

CODE_LIFETIME = timedelta(minutes=10)


class Wording(NamedTuple):
    subject: str
    instruction: str


WORDINGS: dict[tuple[CodePurpose, Language], Wording] = {
    ("sign_in", "en"): Wording("Your Maksab sign-in code", "Enter this code in Maksab to sign in:"),
    ("sign_in", "ar"): Wording("رمز الدخول إلى مكسب", "أدخل هذا الرمز في مكسب لتسجيل الدخول:"),
    ("delete_account", "en"): Wording(
        "Your code to delete your Maksab account", "Enter this code to permanently delete your account and its data:"
    ),
    ("delete_account", "ar"): Wording("رمز حذف حسابك في مكسب", "أدخل هذا الرمز لحذف حسابك وبياناته نهائيًا:"),
}

NOTICES: dict[Language, str] = {
    "en": "It works once, for {minutes} minutes. Do not share it. If you did not ask for it, ignore this email.",
    "ar": "الرمز صالح لمرة واحدة خلال {minutes} دقائق. لا تشاركه مع أحد. إن لم تطلبه فتجاهل هذه الرسالة.",
}


def build_code_mail(recipient: str, purpose: CodePurpose, language: Language, code: str) -> Mail:
    subject, instruction = WORDINGS[purpose, language]
    notice = NOTICES[language].format(minutes=CODE_LIFETIME // timedelta(minutes=1))
    return Mail(
        recipient=recipient,
        subject=subject,
        text=f"{instruction}\n\n{code}\n\n{notice}\n",
        html=render_template("code_mail.html", language=language, instruction=instruction, code=code, notice=notice),
    )
