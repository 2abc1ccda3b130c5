from dataclasses import dataclass
from html import escape

from hovtakt.email_links.models import LinkPurpose
from hovtakt.mail.mailer import Mail
from hovtakt.users.models import Language


@dataclass(frozen=True, kw_only=True)
class LinkText:
    subject: str
    action: str
    disclaimer: str


INSTRUCTIONS = {
    Language.SWEDISH: (
        "Öppna länken i telefonen där du har Hovtakt. Den gäller i 15 minuter och fungerar en gång."
    ),
    Language.ENGLISH: (
        "Open the link on the phone that has Hovtakt. It is valid for 15 minutes and works once."
    ),
}

LINK_TEXTS = {
    (LinkPurpose.SIGN_IN, Language.SWEDISH): LinkText(
        subject="Logga in i Hovtakt",
        action="Logga in",
        disclaimer="Har du inte bett om länken? Då kan du bortse från det här mejlet.",
    ),
    (LinkPurpose.SIGN_IN, Language.ENGLISH): LinkText(
        subject="Sign in to Hovtakt",
        action="Sign in",
        disclaimer="If you did not ask for the link, you can ignore this e-mail.",
    ),
    (LinkPurpose.VERIFICATION, Language.SWEDISH): LinkText(
        subject="Bekräfta din adress i Hovtakt",
        action="Bekräfta adressen",
        disclaimer="Har du inte skapat något konto? Då ska du inte öppna länken.",
    ),
    (LinkPurpose.VERIFICATION, Language.ENGLISH): LinkText(
        subject="Confirm your address in Hovtakt",
        action="Confirm the address",
        disclaimer="If you did not create an account, do not open the link.",
    ),
    (LinkPurpose.PASSWORD_RESET, Language.SWEDISH): LinkText(
        subject="Välj ett nytt lösenord i Hovtakt",
        action="Välj lösenord",
        disclaimer="Har du inte bett om länken? Inget ändras så länge du inte öppnar den.",
    ),
    (LinkPurpose.PASSWORD_RESET, Language.ENGLISH): LinkText(
        subject="Choose a new password in Hovtakt",
        action="Choose a password",
        disclaimer="If you did not ask for the link, nothing changes unless you open it.",
    ),
}

# Mail clients drop style sheets, so the styles are inline.
HTML_TEMPLATE = """\
<!doctype html>
<html lang="{language}">
<body style="margin:0;padding:24px;background:#F8F8FA;color:#1A1A1A;font:16px/1.5 sans-serif">
<div style="max-width:420px;margin:auto;padding:28px;border-radius:24px;background:#FFFFFF">
<p style="margin:0;color:#274DD3;font-weight:900">HOVTAKT</p>
<h1 style="font-size:24px;line-height:1.2">{text.subject}</h1>
<p>{instruction}</p>
<a href="{url}" style="display:block;padding:16px;border-radius:28px;background:#274DD3;
color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{text.action}</a>
<p style="margin-bottom:0;color:#5C5F66;font-size:14px">{text.disclaimer}</p>
</div>
</body>
</html>
"""


def build_link_mail(*, recipient: str, url: str, purpose: LinkPurpose, language: Language) -> Mail:
    """The message holds no user text, so nobody can write to a stranger through it."""
    text = LINK_TEXTS[purpose, language]
    instruction = INSTRUCTIONS[language]
    return Mail(
        recipient=recipient,
        subject=text.subject,
        text=f"{text.subject}\n\n{instruction}\n\n{url}\n\n{text.disclaimer}\n",
        html=HTML_TEMPLATE.format(
            language=language, text=text, instruction=instruction, url=escape(url)
        ),
    )
