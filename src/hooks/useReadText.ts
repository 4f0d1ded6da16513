import { useEffect, useRef, useState } from 'react';
import { NO_SUGGESTIONS } from '../../domain/reading/fields/suggestFields';
import type { ReadingProgress } from '../../domain/reading/readPage';
import { useAdapters } from '../services/AdaptersContext';
import type { LocalFile } from '../services/LocalFile';
import { readScan } from '../usecases/reading/readScan';
import { useFileServices } from './useFileServices';

interface ReadTextState extends ReadingProgress {
  status: 'idle' | 'reading' | 'done' | 'noText' | 'failed';
  error: unknown;
}

const INITIAL_STATE: ReadTextState = {
  status: 'idle',
  error: null,
  fraction: 0,
  suggestions: NO_SUGGESTIONS,
};

/** Reads the text of `file`. Cancelling keeps the suggestions found so far, and unmounting cancels. */
export function useReadText(file: LocalFile, onText: (text: string) => void) {
  const { network, ocr } = useAdapters();
  const services = { ...useFileServices(), network, ocr };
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
      const { text, suggestions } = await readScan(services, file, {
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
      updateState({ status: 'failed', error });
    }
  }

  function cancelReading(): void {
    controllerRef.current?.abort();
    setState(current => ({ ...current, status: 'idle' }));
  }

  return { ...state, startReading, cancelReading };
}
