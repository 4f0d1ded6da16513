import { sumBy } from '../../common/arrays';
import { flipBox, isVertical, rotateBox, type Box } from '../image/Box';
import type { GrayImage } from '../image/GrayImage';
import { sampleBox } from '../image/sampleBox';
import type { OcrEngine } from '../OcrEngine';
import { addSimilarLetters } from './addSimilarLetters';
import { chooseText } from './chooseText';
import { decodeFrames } from './decodeFrames';
import { findGlyphs, type Glyph } from './findGlyphs';
import { restoreAccents } from './restoreAccents';
import { normalizeRecognizedText } from './normalizeRecognizedText';

export interface Recognition {
  text: string;
  /** The mean probability of the characters, from 0 to 1. */
  confidence: number;
}

/** Fixed by the model. */
const INPUT_HEIGHT = 48;
const FRAME_WIDTH = 8;
const MIN_FRAME_COUNT = 2;
const MAX_FRAME_COUNT = 400;
const MIN_COUNTED_PROBABILITY = 0.3;

function getConfidence(glyphs: Glyph[]): number {
  const counted = glyphs.filter(
    ({ best }) => best.probability >= MIN_COUNTED_PROBABILITY,
  );
  return sumBy(counted, ({ best }) => best.probability) / (counted.length || 1);
}

async function recognizeBox(
  engine: OcrEngine,
  image: GrayImage,
  box: Box,
): Promise<Recognition> {
  const scaledWidth = (box.width / box.height) * INPUT_HEIGHT;
  const frameCount = Math.min(
    Math.max(Math.round(scaledWidth / FRAME_WIDTH), MIN_FRAME_COUNT),
    MAX_FRAME_COUNT,
  );
  const output = await engine.runRecognizer(
    sampleBox(image, box, frameCount * FRAME_WIDTH, INPUT_HEIGHT),
  );
  const glyphs = findGlyphs(decodeFrames(output, engine.alphabet));
  const confidence = getConfidence(glyphs);
  const text = normalizeRecognizedText(
    chooseText(addSimilarLetters(glyphs, confidence), engine.lexicon),
  );
  return { text: restoreAccents(text, engine.lexicon), confidence };
}

/** Grows with the amount of text and with the confidence in it. Compares readings of one box. */
export function scoreRecognition({ text, confidence }: Recognition): number {
  return text.length * confidence ** 4;
}

/** Reads a vertical box, such as a stamp in the margin, in both directions and keeps the better one. */
export async function recognizeLine(
  engine: OcrEngine,
  image: GrayImage,
  box: Box,
): Promise<Recognition> {
  if (!isVertical(box)) {
    return recognizeBox(engine, image, box);
  }
  const downward = await recognizeBox(engine, image, rotateBox(box));
  const upward = await recognizeBox(engine, image, flipBox(rotateBox(box)));
  return scoreRecognition(upward) > scoreRecognition(downward)
    ? upward
    : downward;
}
