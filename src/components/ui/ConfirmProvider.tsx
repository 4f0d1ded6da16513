import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** The mounted outlets, topmost last. */
const OutletStackContext = createContext<Confirm[] | null>(null);

function useOutletStack(): Confirm[] {
  const outletStack = useContext(OutletStackContext);
  if (!outletStack) {
    throw new Error('useConfirm and Sheet must be used inside UiProvider.');
  }
  return outletStack;
}

/** Renders the confirmation dialog. Each open Sheet has its own outlet, so that iOS can stack the dialog on it. */
export function ConfirmOutlet() {
  const outletStack = useOutletStack();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const answer = useRef(false);

  useEffect(() => {
    const confirm: Confirm = options =>
      new Promise(resolve => {
        Keyboard.dismiss();
        answer.current = false;
        setRequest({ options, resolve });
        setIsVisible(true);
      });
    outletStack.push(confirm);
    return () => {
      outletStack.splice(outletStack.indexOf(confirm), 1);
    };
  }, [outletStack]);

  // A request is settled when it closes, is replaced, or loses its outlet.
  useEffect(() => () => request?.resolve(answer.current), [request]);

  const handleAnswer = (isConfirmed: boolean) => {
    answer.current = isConfirmed;
    setIsVisible(false);
  };

  return (
    request && (
      <ConfirmDialog
        {...request.options}
        visible={isVisible}
        onAnswer={handleAnswer}
        onClosed={() => setRequest(null)}
      />
    )
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [outletStack] = useState<Confirm[]>([]);
  return (
    <OutletStackContext value={outletStack}>
      <ConfirmOutlet />
      {children}
    </OutletStackContext>
  );
}

/** Returns a function that asks a question and resolves to true if the user confirms. */
export function useConfirm(): Confirm {
  const outletStack = useOutletStack();
  return useCallback(
    async options => outletStack[outletStack.length - 1]?.(options) ?? false,
    [outletStack],
  );
}
