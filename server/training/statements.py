"""Expands phrases/statements.txt for dormer.fit.statements."""

import sys
from typing import Any

from dormer.fit.statements import GAP, PhraseKind
from training.phrase_files import PHRASE_DIRECTORY, Block, expand_pattern, read_blocks
from training.text_rules import split_words

CONTEXT_HEADER = "context"


def build_statement_config() -> dict[str, Any]:
    blocks = {block.header: block for block in read_blocks(PHRASE_DIRECTORY / "statements.txt")}
    context = blocks.pop(CONTEXT_HEADER)
    return {
        "context": {name: _expand_field(context, name) for name in context.fields},
        "rules": {
            key: {
                **{kind: _expand_field(block, kind) for kind in PhraseKind},
                "exceptions": _expand_field(block, "except"),
                "isAboutHome": "home" in block.get_patterns("scope"),
            }
            for key, block in blocks.items()
        },
    }


def _expand_field(block: Block, field_name: str) -> list[str]:
    patterns = [pattern.replace("(s)", "{s|}") for pattern in block.get_patterns(field_name)]
    texts = [text for pattern in patterns for text in expand_pattern(pattern, sys.maxsize)]
    return sorted(set(map(_normalize_phrase, texts)))


def _normalize_phrase(text: str) -> str:
    return f" {GAP} ".join(" ".join(split_words(part)) for part in text.split(GAP))
