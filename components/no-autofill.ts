import type { TextInputProps } from "react-native";

/** For a customer's details on a staff phone, which must neither suggest nor remember them. */
export const NO_AUTOFILL = {
  autoComplete: "off",
  autoCorrect: false,
  importantForAutofill: "no",
} as const satisfies TextInputProps;
