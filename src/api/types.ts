import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type ApiPaths = {
  [Path in keyof paths as Path extends `/api/v1${infer Suffix}` ? Suffix : never]: paths[Path];
};

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export type IdempotencyHeaders = { 'Idempotency-Key': string };
