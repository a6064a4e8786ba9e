import pytest

from paletta.config import ConfigError, load_config

DATABASE = {"DATABASE_URL": "postgresql://localhost/paletta"}
MAIL = {
    "MAIL_SERVER": "localhost",
    "MAIL_SENDER": "a@example.org",
    "OPERATOR_EMAIL": "b@example.org",
}


@pytest.mark.parametrize("scheme", ["postgresql", "postgres"])
def test_plain_url_gets_the_psycopg2_driver(scheme):
    config = load_config({"DATABASE_URL": f"{scheme}://localhost/paletta"})
    assert str(config["SQLALCHEMY_DATABASE_URI"]) == "postgresql+psycopg2://localhost/paletta"


def test_empty_source_url_is_the_official_one():
    config = load_config(DATABASE | {"MINISTRY_URL": " "})
    assert config["MINISTRY_URL"] == "https://scioperi.mit.gov.it/scioperi"


def test_mail_uses_starttls_by_default():
    config = load_config(DATABASE | MAIL)
    assert (config["MAIL_PORT"], config["MAIL_USE_TLS"]) == (587, True)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "mysql://localhost/paletta"),
        ("DATABASE_URL", "postgresql://localhost:port/paletta"),
        ("OPERATOR_EMAIL", ""),
        ("MAIL_SENDER", ""),
        ("MAIL_PORT", "smtp"),
        ("MAIL_SECURITY", "yes"),
    ],
)
def test_invalid_setting_is_named(name, value):
    with pytest.raises(ConfigError, match=f"^Set {name} "):
        load_config(DATABASE | MAIL | {name: value})
