import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { renderWithProviders } from "@/test/render";

import { MediaImage } from "./media-image";

test("requests a stored image with the session token", async () => {
  await renderWithProviders(<MediaImage mediaKey="photo.jpg" label="Hull" />);
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: expect.stringMatching(/\/media\/photo\.jpg$/),
    headers: { Authorization: "Bearer test-token" },
  });
});

test("opens and closes the full-screen viewer", async () => {
  const { user } = await renderWithProviders(<MediaImage uri="file:///hull.jpg" label="Hull" />);
  await user.press(screen.getByRole("button", { name: "Hull" }));
  await user.press(screen.getByRole("button", { name: "Close photo" }));
  expect(screen.queryByRole("heading", { name: "Hull" })).toBeNull();
});

test("offers a retry after a failed download", async () => {
  const { user } = await renderWithProviders(<MediaImage mediaKey="photo.jpg" label="Hull" />);
  fireEvent(screen.UNSAFE_getByType(Image), "error");
  await user.press(screen.getByRole("button", { name: "Hull didn’t load. Retry" }));
  expect(screen.getByRole("button", { name: "Hull" })).toBeOnTheScreen();
});
