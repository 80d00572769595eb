import { useRef, useState } from "react";

type SliderValue = {
  displayedValue: number;
  startSliding: () => void;
  changeValue: (nextValue: number) => void;
  commitValue: (nextValue: number) => Promise<void>;
};

/** Displays the user's value until `onCommit` settles, then `value`, so a failed save reverts. */
export function useSliderValue(value: number, onCommit: (value: number) => unknown): SliderValue {
  const [draftValue, setDraftValue] = useState<number | null>(null);
  const isSliding = useRef(false);
  const pendingValue = useRef<number | null>(null);

  function startSliding(): void {
    isSliding.current = true;
  }

  function changeValue(nextValue: number): void {
    // Screen readers change the value without a start or release event.
    if (isSliding.current) setDraftValue(nextValue);
    else void commitValue(nextValue);
  }

  async function commitValue(nextValue: number): Promise<void> {
    isSliding.current = false;
    if (nextValue === (pendingValue.current ?? value)) {
      setDraftValue(pendingValue.current);
      return;
    }
    pendingValue.current = nextValue;
    setDraftValue(nextValue);
    try {
      await onCommit(nextValue);
    } finally {
      if (pendingValue.current === nextValue) pendingValue.current = null;
      if (!isSliding.current) setDraftValue(pendingValue.current);
    }
  }

  return { displayedValue: draftValue ?? value, startSliding, changeValue, commitValue };
}
