from dataclasses import dataclass

from sqlalchemy.ext.asyncio import async_sessionmaker

from slipway.adapters.assistant import AssistantModel
from slipway.adapters.cards import CardGateway
from slipway.adapters.clock import Clock
from slipway.adapters.mail import MailSender
from slipway.adapters.media import MediaStore
from slipway.adapters.push import PushSender
from slipway.adapters.sms import SmsSender
from slipway.core.database import create_database_engine
from slipway.core.settings import Settings


@dataclass
class Adapters:
    """The outside services. `None` means that the service is not connected."""

    clock: Clock
    mail_sender: MailSender
    media_store: MediaStore
    assistant_model: AssistantModel
    sms_sender: SmsSender | None = None
    push_sender: PushSender | None = None
    card_gateway: CardGateway | None = None


class Runtime:
    """What one server process shares between its requests and jobs."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_database_engine(settings)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
