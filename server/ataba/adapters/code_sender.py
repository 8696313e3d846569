from typing import Protocol

from ataba.domain.enums import Language


class CodeSender(Protocol):
    def send_code(self, recipient: str, code: str, language: Language) -> None:
        """Deliver a sign-in `code` to an E.164 number or an e-mail address.

        Raise any exception on failure; the server then retries with a new code.
        """
