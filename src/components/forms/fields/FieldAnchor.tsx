import {
  createContext,
  useContext,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View, type ScrollView } from 'react-native';
import type { InputPath } from '../../../../domain/forms/FormInput';

export const FieldAnchorsContext = createContext<Map<string, View> | null>(
  null,
);

/** Marks where `scrollToInput` goes for `path`, which is `values.KEY` or `lines.INDEX`. */
export function FieldAnchor({
  path,
  children,
}: {
  path: string;
  children: ReactNode;
}) {
  const anchorsByPath = useContext(FieldAnchorsContext);
  const registerAnchor = (view: View) => {
    anchorsByPath?.set(path, view);
    return () => {
      anchorsByPath?.delete(path);
    };
  };
  return (
    <View ref={registerAnchor} collapsable={false}>
      {children}
    </View>
  );
}

/** `contentRef` belongs on a view at the top of the scrolling content that contains every anchor. */
export function useFieldAnchors() {
  const [anchorsByPath] = useState(() => new Map<string, View>());
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToInput(path: InputPath): void {
    const anchor = anchorsByPath.get(path.split('.', 2).join('.'));
    if (anchor && contentRef.current) {
      anchor.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y }),
      );
    }
  }
  return { anchorsByPath, scrollRef, contentRef, scrollToInput };
}
