import { useEffect, useRef, useState } from 'react';
import { NO_SUGGESTIONS } from '../../domain/reading/fields/suggestFields';
import { readPage, type ReadingProgress } from '../../domain/reading/readPage';
import { useAdapters } from '../services/AdaptersContext';

interface ReadTextState extends ReadingProgress {
  status: 'idle' | 'reading' | 'done' | 'noText' | 'failed';
}

const INITIAL_STATE: ReadTextState = {
  status: 'idle',
  fraction: 0,
  suggestions: NO_SUGGESTIONS,
};

/** Reads an image on the device. Cancelling keeps the suggestions found so far, and unmounting cancels. */
export function useReadText(imageUri: string, onText: (text: string) => void) {
  const { ocr } = useAdapters();
  const [state, setState] = useState(INITIAL_STATE);
  const controllerRef = useRef<AbortController | null>(null);
  // Reading outlasts many renders, and must report to the latest one.
  const onTextRef = useRef(onText);
  useEffect(() => {
    onTextRef.current = onText;
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startReading(): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function updateState(patch: Partial<ReadTextState>): void {
      if (!signal.aborted) {
        setState(current => ({ ...current, ...patch }));
      }
    }

    updateState({ ...INITIAL_STATE, status: 'reading' });
    try {
      const [engine, image] = await Promise.all([
        ocr.loadEngine(),
        ocr.loadImage(imageUri),
      ]);
      const { text, suggestions } = await readPage(engine, image, {
        signal,
        onProgress: updateState,
      });
      updateState({ status: text ? 'done' : 'noText', suggestions });
      if (text && !signal.aborted) {
        onTextRef.current(text);
      }
    } catch (error) {
      if (!signal.aborted) {
        console.warn('Text recognition failed', error);
      }
      updateState({ status: 'failed' });
    }
  }

  function cancelReading(): void {
    controllerRef.current?.abort();
    setState(current => ({ ...current, status: 'idle' }));
  }

  return { ...state, startReading, cancelReading };
}
