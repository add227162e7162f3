import sharedVectors from '../../../server/dormer/fit/model/test_vectors.json';
import config from '../../../server/dormer/fit/model/tokenizer.json';
import { createNoteTokenizer } from './tokenizer';

const tokenizeNote = createNoteTokenizer(config);

test.each(sharedVectors.cases)(
  'note %# gives the token ids of the server',
  ({ note, tokenIds }) => {
    expect(tokenizeNote(note)).toEqual(tokenIds);
  },
);
