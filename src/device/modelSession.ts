import type * as OnnxRuntime from 'onnxruntime-common';

import type { ModelSession, ModelTensor } from './types';

type Runtime = Pick<typeof OnnxRuntime, 'InferenceSession' | 'Tensor'>;

/** Adapts any ONNX Runtime package to `ModelSession`. */
export async function createModelSession(runtime: Runtime, uri: string): Promise<ModelSession> {
  const session = await runtime.InferenceSession.create(uri);
  return {
    async run(inputs, outputNames = session.outputNames) {
      const feeds = Object.entries(inputs).map(
        ([name, { type, data, dims }]) => [name, new runtime.Tensor(type, data, dims)] as const,
      );
      const outputs = await session.run(Object.fromEntries(feeds), outputNames);
      return outputs as Record<string, ModelTensor>;
    },
  };
}
