from factory.alchemy import SQLAlchemyModelFactory
from sqlalchemy.orm import scoped_session, sessionmaker

# Separate from the application's session, so tests see only what the application has committed.
factory_session = scoped_session(sessionmaker(expire_on_commit=False))


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = factory_session
        sqlalchemy_session_persistence = "commit"
