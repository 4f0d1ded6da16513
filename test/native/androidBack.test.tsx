import { beforeEach, expect, it, jest } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useAndroidBack } from '../../src/hooks/useAndroidBack';

const listeners = new Set<() => unknown>();

/** Returns whether a listener consumed the press. */
function pressBack(): boolean {
  return [...listeners].some(listener => listener());
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
});

it('calls onBack and consumes the press while active', () => {
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(true, onBack));
  expect(pressBack()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

it('leaves the press to the navigator once inactive', () => {
  const { rerender } = renderHook(
    (isActive: boolean) => useAndroidBack(isActive, jest.fn()),
    { initialProps: true },
  );
  rerender(false);
  expect(pressBack()).toBe(false);
});
