from alembic import context
from sqlalchemy import NullPool, create_engine

import maksab.blueprints  # noqa: F401  (imports every model)
from maksab.config import DatabaseSettings
from maksab.database import Base, parse_database_url

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
