"""Parses a title into a verb, its object and the words that follow the object."""

from collections.abc import Sequence
from dataclasses import dataclass

from meantime.sorting.steps.library import load_library
from meantime.sorting.steps.tokens import Token, join_keys
from meantime.sorting.steps.unlisted_verbs import PARTICLES, count_unlisted_verb_words

_MAX_VERB_WORD_COUNT = 4
ARTICLES = ("a", "an", "the")
CONJUNCTIONS = ("and", "or", ",")


@dataclass(frozen=True)
class Clause:
    """In "email landlord about lease": verb "email", object "landlord", tail "about lease"."""

    verb: str
    object_tokens: Sequence[Token]
    tail_tokens: Sequence[Token]

    @property
    def complement_tokens(self) -> list[Token]:
        return [*self.object_tokens, *self.tail_tokens]

    @property
    def has_coordinated_verb(self) -> bool:
        """Whether a second verb stands where the object would: "wash and fold laundry"."""
        return bool(self.object_tokens) and self.object_tokens[0].lower in CONJUNCTIONS

    @property
    def has_indefinite_object(self) -> bool:
        return bool(self.object_tokens) and self.object_tokens[0].lower in ("a", "an")

    @property
    def is_followed_by_article(self) -> bool:
        return bool(self.tail_tokens) and self.tail_tokens[0].lower in ARTICLES

    @property
    def is_causative(self) -> bool:
        """Whether something is to be done to the object: "get the shirt hemmed", "shirt hemmed"."""
        participles = load_library().nouns["participle"]
        has_participle = bool(self.tail_tokens) and self.tail_tokens[0].lower in participles
        return has_participle and self.verb in ("", "get")

    @property
    def is_statement(self) -> bool:
        """Whether this is neither a command nor a noun phrase: "the boiler is leaking"."""
        markers = load_library().grammar["statement_markers"]
        has_marker = any(token.lower in markers for token in self.complement_tokens)
        return not self.verb and (has_marker or not self.object_tokens)


def split_clauses(tokens: Sequence[Token]) -> list[Sequence[Token]]:
    """Split "book the venue and sign the contract" before each further verb with an object."""
    if shared_object_clauses := _distribute_object(tokens):
        return shared_object_clauses
    clauses: list[Sequence[Token]] = []
    start = 0
    for index, token in enumerate(tokens):
        if token.lower in ("who", "that", "if", "whether", "how") or is_infinitive(tokens[index:]):
            break
        if token.lower not in ("and", "then", ",", ";"):
            continue
        before = parse_verb_clause(tokens[start:index])
        after = parse_verb_clause(tokens[index + 1 :])
        if before and _is_complete(before) and after and _is_independent(after):
            end = index - 1 if tokens[index - 1].lower in CONJUNCTIONS else index
            clauses.append(tokens[start:end])
            start = index + 1
    return [*clauses, tokens[start:]]


def parse_verb_clause(tokens: Sequence[Token]) -> Clause | None:
    """Parse a title that starts with a known verb or its -ing form."""
    if not tokens:
        return None
    library = load_library()
    words = [token.lower for token in tokens[:_MAX_VERB_WORD_COUNT]]
    if words[0] == "finish" and has_gerund_complement(tokens):
        word_count = 3 if words[2] in PARTICLES else 2
        return _build_clause(" ".join(words[:word_count]), tokens[word_count:])
    first_alternative = words[0].partition("/")[0]
    words[0] = library.verbs_by_gerund.get(first_alternative, first_alternative)
    for word_count in range(len(words), 0, -1):
        verb = " ".join(words[:word_count])
        if verb in library.verbs and words[word_count : word_count + 1] != ["of"]:
            return _move_indirect_object(_attach_particle(_build_clause(verb, tokens[word_count:])))
    if word_count := count_unlisted_verb_words(tokens):
        return _build_clause(" ".join(words[:word_count]), tokens[word_count:])
    return None


def parse_noun_clause(tokens: Sequence[Token]) -> Clause:
    return _build_clause("", tokens)


def parse_action_noun_clause(tokens: Sequence[Token]) -> Clause | None:
    """Parse a title whose verb follows its object: "passport renewal" is "renew passport"."""
    clause = parse_noun_clause(tokens)
    if len(clause.object_tokens) < 2 or clause.object_tokens[-2].lower in CONJUNCTIONS:
        return None
    has_only_determiner = clause.object_tokens[-2].lower in load_library().grammar["determiners"]
    if has_only_determiner or clause.is_followed_by_article or clause.is_statement:
        return None
    *object_tokens, action_noun = clause.object_tokens
    for particle_count in (1, 0):
        key = join_keys([action_noun, *clause.tail_tokens[:particle_count]])
        if verb := load_library().verbs_by_action_noun.get(key):
            return Clause(verb, object_tokens, clause.tail_tokens[particle_count:])
    return None


def find_phrase_end(tokens: Sequence[Token]) -> int:
    """Return the index of the first token after the noun phrase that starts `tokens`."""
    grammar, participles = load_library().grammar, load_library().nouns["participle"]
    for index, token in enumerate(tokens):
        if index > 0 and _is_attributive(tokens, index):
            continue
        is_last = index == len(tokens) - 1
        if token.lower in grammar["prepositions"] or token.lower in grammar["clause_markers"]:
            return index
        ends_phrase = token.lower in grammar["adverbs"] or token.lower in participles
        if ends_phrase and (index > 0 or is_last):
            return index
        follows_noun = index > 0 and tokens[index - 1].lower not in (*CONJUNCTIONS, "of", "all")
        if follows_noun and token.lower in (*ARTICLES, "my", "our"):
            return index
    return len(tokens)


def _is_attributive(tokens: Sequence[Token], index: int) -> bool:
    """Whether a word that could end a noun phrase is inside one: "an online course"."""
    library = load_library()
    previous, token = tokens[index - 1], tokens[index]
    if previous.lower in library.grammar["bound_determiners"]:
        return token.text[0].isalpha()
    expects_noun = (
        previous.lower in library.grammar["determiners"]
        or previous.lower in library.grammar["modifiers"]
        or previous.lower.endswith(("'s", "’s"))
    )
    is_adjective = (
        token.lower in library.grammar["adverbs"] or token.lower in library.nouns["participle"]
    )
    next_keys = [next_token.key for next_token in tokens[index + 1 : index + 2]]
    return expects_noun and is_adjective and not library.known_nouns.isdisjoint(next_keys)


def _distribute_object(tokens: Sequence[Token]) -> list[Sequence[Token]]:
    """Turn "update and print resume" into "update resume" and "print resume"."""
    first = parse_verb_clause(tokens)
    if not first or first.verb in load_library().grammar["selection_verbs"]:
        return []
    if not first.has_coordinated_verb or first.object_tokens[0].lower != "and":
        return []
    conjunction_index = tokens.index(first.object_tokens[0])
    second_tokens = tokens[conjunction_index + 1 :]
    second = parse_verb_clause(second_tokens)
    if not second or not second.object_tokens or second.has_coordinated_verb:
        return []
    return [[*tokens[:conjunction_index], *second.object_tokens], second_tokens]


def _build_clause(verb: str, tokens: Sequence[Token]) -> Clause:
    end = find_phrase_end(tokens)
    return Clause(verb, tokens[:end], tokens[end:])


def _attach_particle(clause: Clause) -> Clause:
    """Turn "take trash out" into "take out trash"."""
    library = load_library()
    if not clause.object_tokens or not clause.tail_tokens:
        return clause
    particle, *remainder = clause.tail_tokens
    verb = f"{clause.verb} {particle.lower}"
    is_pronoun = clause.object_tokens[0].lower in library.grammar["pronouns"]
    is_preposition = (
        find_phrase_end(remainder) > 0 and remainder[0].lower not in library.grammar["adverbs"]
    )
    if verb in library.verbs and particle.lower != "to" and not is_pronoun and not is_preposition:
        return Clause(verb, clause.object_tokens, remainder)
    return clause


def _move_indirect_object(clause: Clause) -> Clause:
    """Turn "send Maria the contract" into "send the contract to Maria"."""
    library = load_library()
    preposition = library.indirect_object_prepositions.get(clause.verb)
    person, rest = clause.object_tokens, clause.tail_tokens
    if not preposition or not person:
        return clause
    if len(person) > 1 and person[0].lower in library.nouns["named_person"]:
        if person[1].key not in library.known_nouns or person[1].key in library.nouns["person"]:
            return clause
        person, rest = person[:1], [*person[1:], *rest]
    elif not rest or rest[0].lower not in (*ARTICLES, "my", "our"):
        return clause
    end = find_phrase_end(rest)
    if not end or preposition in (token.lower for token in rest):
        return clause
    return Clause(clause.verb, rest[:end], [Token(preposition, preposition), *person, *rest[end:]])


def is_infinitive(tokens: Sequence[Token]) -> bool:
    """Tell "to read" from "to store", where the word after "to" is a place."""
    if len(tokens) < 2 or tokens[0].lower != "to":
        return False
    library = load_library()
    return tokens[1].lower in library.verbs and tokens[1].key not in library.nouns["place"]


def has_gerund_complement(tokens: Sequence[Token]) -> bool:
    """Tell "start washing the car" from "start washing machine" and "start running club"."""
    library = load_library()
    if len(tokens) < 3 or tokens[1].lower not in library.verbs_by_gerund:
        return False
    is_listed_verb = f"{tokens[0].lower} {tokens[1].lower}" in library.verbs
    is_modifier = tokens[1].lower in library.grammar["attributive_gerunds"] and (
        tokens[2].key in library.nouns["gerund_compound_head"]
    )
    return not (is_listed_verb or is_modifier or join_keys(tokens[1:3]) in library.known_nouns)


def _is_complete(clause: Clause) -> bool:
    return bool(clause.complement_tokens) and not clause.has_coordinated_verb


def _is_independent(clause: Clause) -> bool:
    """Whether `clause` is an action of its own, unlike "paint brushes" or "send it"."""
    grammar = load_library().grammar
    if not clause.object_tokens or clause.object_tokens[0].lower in grammar["pronouns"]:
        return False
    has_determiner = clause.object_tokens[0].lower in grammar["determiners"]
    return has_determiner or clause.verb not in grammar["noun_like_verbs"]
