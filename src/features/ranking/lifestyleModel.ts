import { getDevice, type ModelSession, type ModelTensor } from '@/device';

import fitAsset from '../../../server/dormer/fit/model/fit.onnx';
import noteAsset from '../../../server/dormer/fit/model/note.onnx';
import type tokenizerConfig from '../../../server/dormer/fit/model/tokenizer.json';
import { createNoteTokenizer } from './tokenizer';

export interface NoteScores {
  /** The sign of each attribute that the note asks for (1) or rules out (-1). */
  signsByKey: Map<string, number>;
  /** One fit from 0 to 1 per listing vector. */
  fits: number[];
}

interface LoadedModel {
  noteSession: ModelSession;
  fitSession: ModelSession;
  tokenizeNote(note: string): number[];
}

let loadedModel: LoadedModel | undefined;

function loadConfig(): typeof tokenizerConfig {
  // Required here so that startup does not evaluate the vocabulary.
  return require('../../../server/dormer/fit/model/tokenizer.json');
}

export function getModelVersion(): string {
  return loadConfig().modelVersion;
}

/** `listingVectors` are in base64, as matches carry them. Rejects if the runtime fails. */
export async function scoreNote(
  note: string,
  removedKeys: readonly string[],
  listingVectors: readonly string[],
): Promise<NoteScores> {
  const config = loadConfig();
  loadedModel ??= {
    noteSession: await getDevice().loadModel(noteAsset),
    fitSession: await getDevice().loadModel(fitAsset),
    tokenizeNote: createNoteTokenizer(config),
  };
  const { noteSession, fitSession, tokenizeNote } = loadedModel;

  const mask = config.attributeKeys.map((key) => (removedKeys.includes(key) ? 0 : 1));
  const weights = await computeOutput(noteSession, 'preference_vector', {
    token_ids: createIdTensor(tokenizeNote(note)),
    attribute_mask: createFloatTensor(mask),
  });
  const fits = await computeOutput(fitSession, 'fits', {
    preference_vectors: {
      type: 'int8',
      data: Int8Array.from(weights),
      dims: [1, config.vectorSize],
    },
    listing_vectors: {
      type: 'int8',
      data: Int8Array.from(listingVectors.map(atob).join(''), (byte) => byte.charCodeAt(0)),
      dims: [1, listingVectors.length, config.vectorSize],
    },
  });

  const signs = config.attributeKeys.map((key, i) => [key, Math.sign(weights[i] ?? 0)] as const);
  return { signsByKey: new Map(signs.filter(([, sign]) => sign !== 0)), fits };
}

async function computeOutput(
  session: ModelSession,
  outputName: string,
  inputs: Record<string, ModelTensor>,
): Promise<number[]> {
  const outputs = await session.run(inputs, [outputName]);
  const output = outputs[outputName];
  if (!output) throw new Error(`The model has no output ${outputName}`);
  return Array.from(output.data);
}

function createIdTensor(ids: number[]): ModelTensor {
  return { type: 'int32', data: Int32Array.from(ids), dims: [ids.length] };
}

function createFloatTensor(values: number[]): ModelTensor {
  return { type: 'float32', data: Float32Array.from(values), dims: [values.length] };
}
