from sqlalchemy import NullPool, create_engine
from sqlalchemy.orm import Session

from regnal_server.accounts.models import User
from regnal_server.auth.models import UserSession
from regnal_server.auth.schemas import ClientType
from regnal_server.auth.tokens import TokenType, encode_token
from regnal_server.clock import get_system_time
from regnal_server.database import get_engine_url
from regnal_server.settings import Settings


def create_signed_in_user(settings: Settings) -> tuple[User, str]:
    """Insert an unlocked user with a phone session, and return the user and the bearer token."""
    now = get_system_time()
    engine = create_engine(get_engine_url(settings.database_url), poolclass=NullPool)
    with Session(engine, expire_on_commit=False) as db:
        user = User(created_at=now, unlocked_at=now)
        db.add(user)
        db.flush()
        session = UserSession(
            user_id=user.id, client_type=ClientType.PHONE, created_at=now, last_used_at=now
        )
        db.add(session)
        db.commit()
    return user, encode_token(settings, TokenType.SESSION, session.id)
