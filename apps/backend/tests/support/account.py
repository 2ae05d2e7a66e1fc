"""A signed-in client of the API, in process or over HTTP."""

import re

PASSWORD = "correct horse battery"


def extract_code(mail_text):
    return re.search(r"\b\d{6}\b", mail_text).group()


class Account:
    def __init__(self, client, token, user_id):
        self.client = client
        self.token = token
        self.user_id = user_id

    @classmethod
    def create(cls, client, timezone="Europe/London", locale=None):
        response = client.post("/auth/anonymous", json={"timezone": timezone, "locale": locale})
        return cls.from_response(client, response)

    @classmethod
    def from_response(cls, client, response):
        body = response.raise_for_status().json()
        return cls(client, body["token"], body["user"]["id"])

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, **options):
        return self.request("POST", path, **options)

    def push(self, **records):
        return self.post("/sync/push", json=records).raise_for_status().json()

    def pull(self, since=None):
        params = {} if since is None else {"since": since}
        return self.get("/sync/pull", params=params).raise_for_status().json()

    def pull_all(self, collection):
        """Return one collection's records from all pages."""
        pages = [self.pull()]
        while pages[-1]["hasMore"]:
            pages.append(self.pull(pages[-1]["cursor"]))
        return [record for page in pages for record in page[collection]]

    def pull_record(self, collection, record_id):
        (record,) = (record for record in self.pull_all(collection) if record["id"] == record_id)
        return record

    def sort(self, **fields):
        body = {"text": "plan the garden", "timezone": "Europe/London", "usualGapMinutes": 15}
        return self.post("/ai/sort", json=body | fields)

    def set_entitlement(self, **fields):
        self.post("/dev/entitlement", json={"pro": True} | fields).raise_for_status()

    def link(self, mailer, email, password=PASSWORD):
        """Return this account as it is signed in after linking `email`."""
        self.post("/auth/link", json={"email": email, "password": password}).raise_for_status()
        code = extract_code(mailer.sent_mails[-1].text)
        response = self.post("/auth/link/confirm", json={"code": code})
        return Account.from_response(self.client, response)


def get_error(response):
    return response.status_code, response.json()["code"]


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})
