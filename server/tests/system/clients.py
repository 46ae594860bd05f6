import httpx
import psycopg
from psycopg import sql

from dev.deployment import PROXY_HEADERS, wait_until
from tests.support.factories import build_audio, build_correction, build_credentials, build_feedback

SSL_CONTEXT = httpx.create_ssl_context()


class Phone:
    """One install of the app. Each request uses a new connection."""

    def __init__(self, server_url):
        self.server_url = server_url
        self.headers = dict(PROXY_HEADERS)
        self.credentials = build_credentials()
        self.install_id = self.credentials["installId"]
        self.access_token = None

    def request(self, method, path, *, headers=None, **options):
        with httpx.Client(base_url=self.server_url, timeout=60, verify=SSL_CONTEXT, trust_env=False) as client:
            return client.request(method, path, headers={**self.headers, **(headers or {})}, **options)

    def post_json(self, path, body, **options):
        return self.request("POST", path, json=body, **options)

    def register(self):
        self.access_token = self.post_json("/installs", self.credentials).json()["accessToken"]
        self.headers["Authorization"] = f"Bearer {self.access_token}"
        return self

    def send_feedback(self, **overrides):
        files = {"audio": ("recording.wav", build_audio(), "audio/wav")}
        return self.request("POST", "/feedback", data=build_feedback(**overrides), files=files)

    def correct_transcript(self, raw_transcript):
        return self.post_json("/correct", build_correction(rawTranscript=raw_transcript)).json()["aiTranscript"]

    def request_deletion(self):
        return self.request("DELETE", f"/clips/{self.install_id}")

    def wait_for_deletion(self):
        wait_until(lambda: self.request_deletion().status_code == 204)


class Database:
    def __init__(self, url):
        self.url = url

    def execute(self, statement, *parameters):
        with psycopg.connect(self.url) as connection:
            cursor = connection.execute(statement, parameters)
            return cursor.fetchall() if cursor.description else []

    def dump(self):
        """Return every row of every table as one string."""
        tables = self.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return repr([self.execute(sql.SQL("SELECT * FROM {}").format(sql.Identifier(name))) for (name,) in tables])

    def count_processed_feedback(self, phone):
        statement = "SELECT count(processed_at) FROM feedback_voicefeedback WHERE install_id = %s"
        return self.execute(statement, phone.install_id)[0][0]
