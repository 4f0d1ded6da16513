import type { Frame } from './decodeFrames';

export interface Candidate {
  /** The empty string means that there is no character here. */
  character: string;
  probability: number;
}

/** One position in a line, with what the model thinks may stand there. */
export interface Glyph {
  /** The most likely visible character. */
  best: Candidate;
  candidates: Candidate[];
  /** The probability of a space before this glyph. */
  spaceProbability: number;
}

const MIN_GLYPH_PROBABILITY = 0.05;
const MAX_CANDIDATE_COUNT = 4;

function listVisibleCandidates(frame: Frame): Candidate[] {
  const candidates: Candidate[] = [];
  frame.forEach((probability, character) => {
    if (character !== '' && character !== ' ') {
      candidates.push({ character, probability });
    }
  });
  return candidates
    .sort((a, b) => b.probability - a.probability)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Collapses the frames that repeat a character, as CTC decoding does, but keeps the runners-up. */
export function findGlyphs(frames: Frame[]): Glyph[] {
  const glyphs: Glyph[] = [];
  let openGlyph: Glyph | null = null;
  let spaceProbability = 0;
  for (const frame of frames) {
    const visible = listVisibleCandidates(frame);
    const best = visible[0];
    const frameSpaceProbability = frame.get(' ') ?? 0;
    spaceProbability = Math.max(spaceProbability, frameSpaceProbability);
    const gapProbability = (frame.get('') ?? 0) + frameSpaceProbability;
    if (!best || best.probability < MIN_GLYPH_PROBABILITY) {
      openGlyph = null;
      continue;
    }
    const candidates = [
      ...visible,
      { character: '', probability: gapProbability },
    ];
    if (openGlyph?.best.character !== best.character) {
      openGlyph = { best, candidates, spaceProbability };
      glyphs.push(openGlyph);
      spaceProbability = 0;
    } else if (best.probability > openGlyph.best.probability) {
      Object.assign(openGlyph, { best, candidates });
    } else if (best.probability < gapProbability) {
      openGlyph = null;
    }
  }
  return glyphs;
}
