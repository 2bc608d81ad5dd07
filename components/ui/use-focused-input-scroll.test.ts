import { renderHook } from "@testing-library/react-native";
import {
  TextInput,
  type LayoutChangeEvent,
  type MeasureLayoutOnSuccessCallback,
} from "react-native";

import { useFocusedInputScroll } from "@/components/ui/use-focused-input-scroll";

function buildLayoutEvent(y: number, height: number) {
  return { nativeEvent: { layout: { x: 0, y, width: 360, height } } } as LayoutChangeEvent;
}

/** Returns the `scrollTo` mock of a sheet whose focused input ends 410 points from its top. */
function resizeSheet(height: number) {
  const measureLayout = (_parent: unknown, onSuccess: MeasureLayoutOnSuccessCallback) =>
    onSuccess(0, 300, 200, 50);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({ measureLayout } as never);
  const { scrollViewProps, contentProps } = renderHook(useFocusedInputScroll).result.current;
  const scrollTo = jest.fn();
  Object.assign(scrollViewProps.ref, { current: { scrollTo } });
  Object.assign(contentProps.ref, { current: {} });
  contentProps.onLayout(buildLayoutEvent(60, 500));
  scrollViewProps.onLayout(buildLayoutEvent(0, height));
  return scrollTo;
}

test("scrolls to a focused input that the shortened sheet no longer shows", () => {
  expect(resizeSheet(300)).toHaveBeenCalledWith({ y: 134, animated: false });
});

test("keeps the offset while the focused input fits", () => {
  expect(resizeSheet(560)).not.toHaveBeenCalled();
});
