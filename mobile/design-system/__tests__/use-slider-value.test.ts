// @vitest-environment jsdom
import { act, renderHook } from "@testing-library/react";
import { expect, test, vi } from "vitest";
import { useSliderValue } from "@/design-system/molecules/use-slider-value";

const SAVED_VALUE = 3;

function renderSlider() {
  const resolvers = [];
  const onCommit = vi.fn(() => new Promise((resolve) => resolvers.push(resolve)));
  const { result } = renderHook(() => useSliderValue(SAVED_VALUE, onCommit));
  return { result, onCommit, resolvers };
}

test("a drag commits only the value at release", () => {
  const { result, onCommit } = renderSlider();
  act(() => {
    result.current.startSliding();
    result.current.changeValue(2);
    result.current.changeValue(1);
    result.current.commitValue(1);
  });
  expect(onCommit.mock.calls).toEqual([[1]]);
});

test("a release at the saved value commits nothing", async () => {
  const { result, onCommit } = renderSlider();
  await act(() => result.current.commitValue(SAVED_VALUE));
  expect(onCommit).not.toHaveBeenCalled();
});

test("a screen reader's change commits without a release", () => {
  const { result, onCommit } = renderSlider();
  act(() => result.current.changeValue(4));
  expect(onCommit.mock.calls).toEqual([[4]]);
});

test("the thumb reverts when a commit leaves the saved value unchanged", async () => {
  const { result, resolvers } = renderSlider();
  act(() => result.current.changeValue(4));
  await act(async () => resolvers[0]());
  expect(result.current.displayedValue).toBe(SAVED_VALUE);
});

test("the end of an earlier commit does not revert a later one", async () => {
  const { result, resolvers } = renderSlider();
  act(() => result.current.changeValue(4));
  act(() => result.current.changeValue(5));
  await act(async () => resolvers[0]());
  expect(result.current.displayedValue).toBe(5);
});
