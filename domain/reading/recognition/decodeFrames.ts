import type { Alphabet } from './Alphabet';

/** The likely characters of one time step. The empty string is the CTC blank. */
export type Frame = Map<string, number>;

const MIN_CHARACTER_PROBABILITY = 0.001;

/** Reduces the recogniser's output to the supported characters that are at all likely. */
export function decodeFrames(
  probabilities: Float32Array,
  { classCount, classIndexes, characters }: Alphabet,
): Frame[] {
  const frames: Frame[] = [];
  for (let offset = 0; offset < probabilities.length; offset += classCount) {
    const blankProbability = probabilities[offset] ?? 0;
    const frame: Frame = new Map([
      ['', blankProbability],
      [' ', probabilities[offset + classCount - 1] ?? 0],
    ]);
    frames.push(frame);
    if (blankProbability > 1 - MIN_CHARACTER_PROBABILITY) {
      continue;
    }
    for (let index = 0; index < classIndexes.length; index += 1) {
      const probability =
        probabilities[offset + (classIndexes[index] ?? 0)] ?? 0;
      if (probability >= MIN_CHARACTER_PROBABILITY) {
        const character = characters[index] ?? '';
        frame.set(character, (frame.get(character) ?? 0) + probability);
      }
    }
  }
  return frames;
}
