// A port of server/dormer/fit/tokenizer.py. Both are tested against the same vectors.

export interface TokenizerConfig {
  pattern: string;
  replacements: Record<string, string>;
  numberBounds: number[];
  numberWords: string[];
  vocabulary: string[];
}

const UNKNOWN_ID = 0;
const SENTENCE_END_ID = 1;

const MIN_CORRECTED_LENGTH = 6;
const INFLECTIONS = [
  ['s', ''],
  ['es', ''],
  ['ing', ''],
  ['ing', 'e'],
  ['', 's'],
] as const;

export function createNoteTokenizer(config: TokenizerConfig): (note: string) => number[] {
  const pattern = new RegExp(config.pattern, 'g');
  // Maps, because a note can contain a word such as "constructor".
  const replacements = new Map(Object.entries(config.replacements));
  const ids = new Map(config.vocabulary.map((word, id) => [word, id]));
  const idsByDeletion = new Map<string, number>();
  for (const [word, id] of ids) {
    for (const deletion of listDeletions(word)) {
      if (!idsByDeletion.has(deletion)) idsByDeletion.set(deletion, id);
    }
  }

  function normalizeMatch(text: string): string[] {
    if (/^[0-9.,]*[0-9]$/.test(text)) {
      const value = Number(text.replaceAll(',', ''));
      const index = config.numberBounds.filter((bound) => bound <= value).length;
      return config.numberWords.slice(index, index + 1);
    }
    let word = /^[A-Za-z0-9]/.test(text)
      ? text.toLowerCase().replaceAll('\u2019', "'").replace(/\.$/, '')
      : text.charAt(0);
    if (!replacements.has(word)) word = word.replaceAll("'", '');
    return (replacements.get(word) ?? word).split(' ');
  }

  function findId(word: string): number {
    for (const form of [word, ...listInflections(word)]) {
      const id = ids.get(form);
      if (id !== undefined) return id;
    }
    const candidates = listDeletions(word).flatMap((key) => idsByDeletion.get(key) ?? []);
    return candidates.length > 0 ? Math.min(...candidates) : UNKNOWN_ID;
  }

  return (note) => {
    const words = (note.match(pattern) ?? []).flatMap(normalizeMatch);
    const tokenIds = [SENTENCE_END_ID, ...words.map(findId)];
    return tokenIds.at(-1) === SENTENCE_END_ID ? tokenIds : [...tokenIds, SENTENCE_END_ID];
  };
}

/** Returns the possible singular, plural and base forms of `word`. */
function listInflections(word: string): string[] {
  return INFLECTIONS.filter(
    ([suffix]) => word.endsWith(suffix) && word.length - suffix.length >= 3,
  ).map(([suffix, ending]) => word.slice(0, word.length - suffix.length) + ending);
}

/** Returns `word` and `word` without one letter. Two words one typo apart share an entry. */
function listDeletions(word: string): string[] {
  if (word.length < MIN_CORRECTED_LENGTH) return [];
  const deletions = [word];
  for (let index = 2; index < word.length; index += 1) {
    deletions.push(word.slice(0, index) + word.slice(index + 1));
  }
  return deletions;
}
