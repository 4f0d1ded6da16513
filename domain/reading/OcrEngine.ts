import { parseAlphabet, type Alphabet } from './recognition/Alphabet';
import { loadLexicon, type Lexicon } from './recognition/Lexicon';

export interface Tensor {
  data: Float32Array;
  dims: readonly number[];
}

export type RunModel = (input: Tensor) => Promise<Float32Array>;

/** PaddleOCR's PP-OCRv4 models, with what decodes their output. */
export interface OcrEngine {
  /** Returns, for each input pixel, the probability that it is in the core of a text line. */
  runDetector: RunModel;
  /** Returns, for each frame of a text line, the probability of each class of `alphabet`. */
  runRecognizer: RunModel;
  alphabet: Alphabet;
  lexicon: Lexicon;
}

interface OnnxSession<OnnxTensor> {
  run(
    feeds: Record<string, OnnxTensor>,
  ): Promise<Record<string, { data: unknown }>>;
}

/** What the Node, web and React Native builds of ONNX Runtime have in common. */
export interface OnnxModels<OnnxTensor> {
  detector: OnnxSession<NoInfer<OnnxTensor>>;
  recognizer: OnnxSession<NoInfer<OnnxTensor>>;
  characterList: string;
  createTensor(input: Tensor): OnnxTensor;
}

export async function createOcrEngine<OnnxTensor>(
  models: OnnxModels<OnnxTensor>,
): Promise<OcrEngine> {
  async function runSession(session: OnnxSession<OnnxTensor>, input: Tensor) {
    const outputs = await session.run({ x: models.createTensor(input) });
    const data = Object.values(outputs)[0]?.data;
    if (!(data instanceof Float32Array)) {
      throw new TypeError('The first model output must be a float32 tensor');
    }
    return data;
  }
  return {
    runDetector: input => runSession(models.detector, input),
    runRecognizer: input => runSession(models.recognizer, input),
    alphabet: parseAlphabet(models.characterList),
    lexicon: await loadLexicon(),
  };
}

/** Creates the engine on first use and keeps it. After a failure the next call tries again. */
export function cacheEngine(
  createEngine: () => Promise<OcrEngine>,
): () => Promise<OcrEngine> {
  let enginePromise: Promise<OcrEngine> | null = null;
  return () => {
    enginePromise ??= createEngine().catch((error: unknown) => {
      enginePromise = null;
      throw error;
    });
    return enginePromise;
  };
}
