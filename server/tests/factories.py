from factory.alchemy import SQLAlchemyModelFactory

from dormer.core.database import db


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"
