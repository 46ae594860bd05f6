"""Numbers, times and amounts as Santiago words, for speech."""

import re

UNITS = ("zéru", "un", "dôs", "três", "kuatu", "sinku", "sais", "séti", "oitu", "nóvi")
TEENS = ("dés", "onzi", "duzi", "treizi", "katorzi", "kinzi", "dizasais", "dizaséti", "dizoitu", "dizanóvi")
TENS = ("vinti", "trinta", "korenta", "sinkuenta", "sasenta", "satenta", "oitenta", "noventa")
HUNDREDS = (
    "sentu",
    "duzentus",
    "trezentus",
    "kuatusentus",
    "kinhentus",
    "saisentus",
    "setisentus",
    "oitusentus",
    "novisentus",
)
SCALES = ((1_000_000, "milhon"), (1000, "mil"))
SYMBOL_WORDS = {"€": "euru", "$": "dóla", "£": "libra", "%": "pur sentu", "°": "grau"}
# Longer digit strings, and those with a leading zero, are phone numbers or codes: read digit by digit.
MAX_CARDINAL_DIGITS = 6
GROUPED_INTEGER = re.compile(r"[1-9][0-9]{0,2}(?:[.,][0-9]{3}){1,2}(?![0-9])")
NUMBER_PART = re.compile(rf"{GROUPED_INTEGER.pattern}|:00|[0-9]+|[.,:]|[^\W\d_]+")
# Cabo Verde writes $ as the decimal separator of an amount in escudos: 500$00.
ESCUDO_AMOUNT = re.compile(r"(?P<escudos>[0-9][0-9.,]*)\$(?P<centavos>[0-9]{2})")
SEPARATOR_WORDS = {".": "pontu", ",": "vírgula", ":": "y", ":00": "óra"}


def spell_number(text: str) -> list[str]:
    """Return the words for a number token such as 25, €1,500, 18:45 or 5km."""
    if amount := ESCUDO_AMOUNT.fullmatch(text):
        centavos = int(amount["centavos"])
        return [*spell_number(amount["escudos"]), *_append_remainder("skudu", centavos).split()]
    phrases = [_spell_part(part) for part in NUMBER_PART.findall(text.removeprefix("US"))]
    phrases += [word for symbol, word in SYMBOL_WORDS.items() if symbol in text]
    return " ".join(phrases).split()


def _spell_part(part: str) -> str:
    if GROUPED_INTEGER.fullmatch(part):
        return _spell_cardinal(int(re.sub("[.,]", "", part)))
    if not re.fullmatch("[0-9]+", part):
        return SEPARATOR_WORDS.get(part, part)
    if part.startswith("0") or len(part) > MAX_CARDINAL_DIGITS:
        return " ".join(UNITS[int(digit)] for digit in part)
    return _spell_cardinal(int(part))


def _spell_cardinal(number: int) -> str:
    for scale, scale_word in SCALES:
        count, remainder = divmod(number, scale)
        if count:
            head = scale_word if count == 1 and scale_word == "mil" else f"{_spell_cardinal(count)} {scale_word}"
            return _append_remainder(head, remainder)
    if number >= 100:
        return "sen" if number == 100 else _append_remainder(HUNDREDS[number // 100 - 1], number % 100)
    if number >= 20:
        return _append_remainder(TENS[number // 10 - 2], number % 10)
    return (UNITS + TEENS)[number]


def _append_remainder(head: str, remainder: int) -> str:
    if not remainder:
        return head
    conjunction = " y " if remainder < 100 or remainder % 100 == 0 else " "
    return head + conjunction + _spell_cardinal(remainder)
