import { useNavigation } from "@react-navigation/native";
import { act } from "@testing-library/react-native";

import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { renderHookWithProviders } from "@/test/render";

const renderDirtyForm = () =>
  renderHookWithProviders(() => ({ ...useDiscardGuard(true), navigation: useNavigation() }));

test.each([
  [false, "Subject"],
  [true, "Previous"],
])("with confirmation %s, going back ends on %s", async (isConfirmed, expectedRoute) => {
  const { result, services, getCurrentRoute } = await renderDirtyForm();
  services.dialogs.confirm.mockResolvedValue(isConfirmed);
  await act(async () => result.current.navigation.goBack());
  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test("leaves without asking after a save", async () => {
  const { result, services, getCurrentRoute } = await renderDirtyForm();
  result.current.allowLeaving();
  await act(async () => result.current.navigation.goBack());
  expect(getCurrentRoute().name).toBe("Previous");
  expect(services.dialogs.confirm).not.toHaveBeenCalled();
});
