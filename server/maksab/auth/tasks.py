from celery import shared_task

from maksab.auth.code_mail import CodePurpose, build_code_mail
from maksab.context import get_services
from maksab.mail.mailer import TransientMailError
from maksab.schemas import Language


@shared_task(autoretry_for=(TransientMailError,), max_retries=8, retry_backoff=2, retry_backoff_max=60)
def send_code_mail(recipient: str, purpose: CodePurpose, language: Language, code: str) -> None:
    get_services().mailer.send_mail(build_code_mail(recipient, purpose, language, code))
