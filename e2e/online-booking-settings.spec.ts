import { openSetting } from "./support/app";
import { expect } from "./support/fixtures";
import { pickDate, pickTime } from "./support/stand-ins";
import { test } from "./support/widget";

test("hours and closed days set in the app limit the widget", async ({
  page,
  business,
  openApp,
  openWidget,
}) => {
  await business.createFleetItem();
  await openApp();
  await openSetting(page, "Hours");

  await page.getByRole("button", { name: "Sunday opens" }).click();
  await pickTime(page, "10:00");
  await page.getByRole("switch", { name: "Open on Monday" }).click();
  await page.getByRole("button", { name: "Add a day" }).click();
  await pickDate(page, "2027-06-15");
  await page.getByRole("button", { name: "Save hours" }).click();
  await page.getByText("Hours saved").waitFor();

  const widget = await openWidget();
  await widget.chooseFleetItems("Spark 1");
  await widget.pickOption("Sunday, June 13");
  await expect(widget.slots.first()).toHaveAccessibleName("10:00 AM");
  await expect(widget.root.getByRole("radio", { name: "Monday, June 14" })).toBeDisabled();
  await expect(widget.root.getByRole("radio", { name: "Tuesday, June 15" })).toBeDisabled();
});

test("deposit and terms set in the app show before payment", async ({
  page,
  business,
  openApp,
  openWidget,
}) => {
  await business.createFleetItem();
  await openApp();
  await openSetting(page, "Online booking");

  await page.getByRole("button", { name: "Copy embed code" }).click();
  await page.getByText("Embed code copied").waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(business.widgetKey);
  await page.getByRole("button", { name: /^Deposit/ }).click();
  await page.getByRole("textbox", { name: "Deposit" }).fill("12,5");
  await page.getByRole("textbox", { name: "Cancellation terms" }).fill("<b>No</b> refunds.");
  await page.getByRole("button", { name: "Save rules" }).click();
  await expect(page.getByRole("button", { name: "Deposit, 12.5%" })).toBeVisible();

  const widget = await openWidget();
  await widget.goToDetails();
  await expect(widget.root.getByText("$6.88 deposit today")).toBeVisible();
  await expect(widget.root.getByText("<b>No</b> refunds.")).toBeVisible();
});
