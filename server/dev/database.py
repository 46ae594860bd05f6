import psycopg
from django.db import connection
from psycopg import sql


def create_database_if_missing() -> None:
    """Create the default database, or raise `psycopg.Error`."""
    parameters = connection.get_connection_params()
    try:
        psycopg.connect(**parameters).close()
    except psycopg.OperationalError:
        with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as maintenance_connection:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            maintenance_connection.execute(statement.format(sql.Identifier(parameters["dbname"])))
