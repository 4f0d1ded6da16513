import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import type { TextInput } from 'react-native';

const InputsContext = createContext(new Set<TextInput>());

/** The text inputs of one screen or sheet, between which Enter moves. */
export function FocusGroup({ children }: { children: ReactNode }) {
  const [inputs] = useState(() => new Set<TextInput>());
  return <InputsContext value={inputs}>{children}</InputsContext>;
}

interface InputPosition {
  input: TextInput;
  x: number;
  y: number;
  width: number;
}

function measureInput(input: TextInput): Promise<InputPosition> {
  return new Promise(resolve =>
    input.measureInWindow((x, y, width) => resolve({ input, x, y, width })),
  );
}

/** By position, because a conditional field mounts after the fields below it. */
async function listInReadingOrder(inputs: TextInput[]): Promise<TextInput[]> {
  const positions = await Promise.all(inputs.map(measureInput));
  return positions
    .filter(({ width }) => width > 0)
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .map(({ input }) => input);
}

/** Adds an input to its group. The returned function focuses the next input, or closes the keyboard after the last. */
export function useFocusNext(
  inputRef: RefObject<TextInput | null>,
  isEditable: boolean,
): () => Promise<void> {
  const inputs = useContext(InputsContext);

  useEffect(() => {
    const input = inputRef.current;
    if (!input || !isEditable) {
      return;
    }
    inputs.add(input);
    return () => {
      inputs.delete(input);
    };
  }, [inputs, inputRef, isEditable]);

  return async () => {
    const orderedInputs = await listInReadingOrder([...inputs]);
    const index = orderedInputs.findIndex(input => input === inputRef.current);
    const nextInput = orderedInputs[index + 1];
    if (nextInput) {
      nextInput.focus();
    } else {
      inputRef.current?.blur();
    }
  };
}
