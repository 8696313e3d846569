import os

from alembic import context

from ataba.models.base import Base
from ataba.models.database import create_database_engine
from ataba.module_loading import import_package_modules

import_package_modules("ataba.models")

engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
try:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
