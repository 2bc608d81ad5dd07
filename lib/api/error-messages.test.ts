import { getErrorMessage } from "@/lib/api/error-messages";
import { ApiError, NetworkError } from "@/lib/api/errors";

test("prefers the feature's message, built from the error's details", () => {
  const error = new ApiError(422, { code: "too_many_vests", maxVestCount: 6 });
  const messages = {
    too_many_vests: (details: Record<string, unknown>) => `Up to ${details.maxVestCount}.`,
  };
  expect(getErrorMessage(error, messages)).toBe("Up to 6.");
});

test("falls back to the status for an unknown code", () => {
  expect(getErrorMessage(new ApiError(403, { code: "new_code" }))).toBe(
    "Only an owner can do that.",
  );
});

test("never shows the server's message", () => {
  const error = new ApiError(500, { code: "internal", message: "KeyError: booking_id" });
  expect(getErrorMessage(error)).toBe("Something went wrong. Please try again.");
});

test("names the connection when no answer arrived", () => {
  expect(getErrorMessage(new NetworkError())).toMatch(/Check your connection/);
});
