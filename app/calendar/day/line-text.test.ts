import { formatInitials, formatShortName } from "./line-text";

test.each([
  ["Marcus Webb", "Marcus W.", "MW"],
  ["Ana María Álvarez", "Ana Á.", "AÁ"],
  ["测试用户", "测试用户", "测"],
])("shortens %s to %s and %s", (name, shortName, initials) => {
  expect([formatShortName(name), formatInitials(name)]).toEqual([shortName, initials]);
});
