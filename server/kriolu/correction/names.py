"""Recognizes names, which the corrector leaves as they are."""

# A recognizer capitalizes the first word of every sentence, so only a list identifies a name there.
GIVEN_NAMES = frozenset(
    {
        *("Adilson", "Alberto", "Alexandre", "André", "António", "Armando", "Augusto", "Bruno", "Carlos", "Daniel"),
        *("David", "Domingos", "Edson", "Eduardo", "Fernando", "Filipe", "Francisco", "Gabriel", "Henrique", "João"),
        *("Joaquim", "Jorge", "José", "Júlio", "Luís", "Manuel", "Marco", "Mário", "Miguel", "Nelson", "Nuno"),
        *("Paulo", "Pedro", "Rafael", "Ricardo", "Rui", "Sérgio", "Tiago", "Tomás", "Vítor", "Zé"),
        *("Alice", "Ana", "Antónia", "Beatriz", "Carla", "Catarina", "Cesária", "Cláudia", "Conceição", "Cristina"),
        *("Fátima", "Fernanda", "Filomena", "Francisca", "Helena", "Inês", "Isabel", "Joana", "Júlia", "Lúcia"),
        *("Luísa", "Manuela", "Margarida", "Maria", "Marta", "Patrícia", "Paula", "Rita", "Rosa", "Sandra", "Sara"),
        *("Sofia", "Sónia", "Teresa", "Vera"),
    }
)


def is_name(word: str, index: int) -> bool:
    """`index` is the position of `word` in its sentence."""
    return word[0].isupper() if index > 0 else word in GIVEN_NAMES
