import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen, type RenderOptions } from "@/test/render";

import { WaiverTemplateScreen } from "./waiver-template-screen";

const TEMPLATE = {
  version: 2,
  text: "I,  agree.",
  maxLength: 40,
  placeholders: [{ text: "{{rider_name}}", label: "Rider name" }],
};

async function openTemplate(options?: RenderOptions) {
  mockApi.GET("/waiver-template", TEMPLATE);
  mockApi.POST("/waiver-template/preview", ({ body }) => [
    { kind: "paragraph", text: `Preview of ${body.text}` },
  ]);
  const view = await renderScreen(WaiverTemplateScreen, options);
  const press = async (name: string | RegExp) =>
    view.user.press(await screen.findByRole("button", { name }));
  const setText = async (text: string) =>
    view.user.paste(await screen.findByLabelText("Agreement"), text);
  return { ...view, press, setText };
}

test("inserts a placeholder at the caret and saves from the opened version", async () => {
  const saveTemplate = mockApi.PUT("/waiver-template", { ...TEMPLATE, version: 3 });
  const { press, getCurrentRoute } = await openTemplate();
  const nativeEvent = { selection: { start: 3, end: 3 } };
  fireEvent(await screen.findByLabelText("Agreement"), "selectionChange", { nativeEvent });
  await press("Insert Rider name");
  await press("Save as new version");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Previous"));
  expect(saveTemplate.mock.calls[0]?.[0].body).toEqual({
    text: "I, {{rider_name}} agree.",
    baseVersion: 2,
  });
});

test("previews the unsaved text", async () => {
  const { user, setText } = await openTemplate();
  await setText("Draft");
  await user.press(screen.getByRole("radio", { name: "Preview" }));
  expect(await screen.findByText("Preview of Draft")).toBeOnTheScreen();
});

test("names an unknown placeholder and keeps the text", async () => {
  mockApi.PUT("/waiver-template", apiError(422, "unknown_placeholder", { placeholder: "{{x}}" }));
  const { press, setText } = await openTemplate();
  await setText("Pay {{x}}");
  await press("Save as new version");
  expect(await screen.findByText(/\{\{x\}\} isn’t a detail/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Agreement")).toHaveDisplayValue("Pay {{x}}");
});

test("warns about a newer version, then replaces it on a second save", async () => {
  mockApi.PUT("/waiver-template", apiError(409, "template_changed", { currentVersion: 3 }));
  const { press, setText } = await openTemplate();
  await setText("Mine");
  await press("Save as new version");
  await screen.findByText(/Version 3 was saved while you were editing/);

  const saveTemplate = mockApi.PUT("/waiver-template", { ...TEMPLATE, version: 4 });
  await press("Save as new version");
  await screen.findByText("Riders now sign version 4");
  expect(saveTemplate.mock.calls[0]?.[0].body.baseVersion).toBe(3);
});

test("says by how much a pasted text is too long instead of cutting it", async () => {
  const { setText } = await openTemplate();
  await setText("x".repeat(43));
  expect(screen.getByText(/3 characters too long/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save as new version" })).toBeDisabled();
});

test("loads an earlier version into the editor", async () => {
  const origin = { createdAt: null, staffName: null };
  mockApi.GET("/waiver-template/versions", [
    { version: 2, text: TEMPLATE.text, ...origin },
    { version: 1, text: "Standard text", ...origin },
  ]);
  const { press } = await openTemplate();
  await press("Versions");
  await press(/^Version 1/);
  await press("Use version 1");
  expect(screen.getByLabelText("Agreement")).toHaveDisplayValue("Standard text");
});

test("staff can read the agreement but not edit it", async () => {
  await openTemplate({ role: "staff" });
  expect(await screen.findByText(/^Preview of I/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Agreement")).toBeNull();
});
