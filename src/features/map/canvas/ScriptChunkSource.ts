import type { RangeResponse, Source } from 'pmtiles';

/** Must equal CHUNK_BYTE_COUNT in scripts/geodata/tile_archive.py. */
const CHUNK_BYTE_COUNT = 96 * 1024;

/** Each script assigns its Base64 content to its own element's `data-chunk`. */
function loadScriptChunk(url: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = script.onerror = () => {
      script.remove();
      const { chunk } = script.dataset;
      if (chunk) resolve(atob(chunk));
      else reject(new Error(`Tile chunk ${url} did not load.`));
    };
    document.head.append(script);
  });
}

/**
 * Reads byte ranges of a PMTiles archive that is split into script files. A release build's
 * WebView runs from file://, where fetch is blocked and script elements are not.
 */
export class ScriptChunkSource implements Source {
  /** Binary strings by chunk index. */
  private readonly chunks = new Map<number, Promise<string>>();

  constructor(private readonly urlPrefix: string) {}

  getKey(): string {
    return this.urlPrefix;
  }

  async getBytes(offset: number, length: number): Promise<RangeResponse> {
    const firstIndex = Math.floor(offset / CHUNK_BYTE_COUNT);
    const chunkCount = Math.ceil((offset + length) / CHUNK_BYTE_COUNT) - firstIndex;
    const chunks = await Promise.all(
      Array.from({ length: chunkCount }, (_, index) => this.getChunk(firstIndex + index)),
    );
    const start = offset % CHUNK_BYTE_COUNT;
    const range = chunks.join('').slice(start, start + length);
    return { data: Uint8Array.from(range, (character) => character.charCodeAt(0)).buffer };
  }

  private getChunk(index: number): Promise<string> {
    let chunk = this.chunks.get(index);
    if (!chunk) {
      chunk = loadScriptChunk(`${this.urlPrefix}-${index}.js`);
      this.chunks.set(index, chunk);
      chunk.catch(() => this.chunks.delete(index));
    }
    return chunk;
  }
}
