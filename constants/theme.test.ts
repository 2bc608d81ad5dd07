import { darkTheme, lightTheme, TONES, type ColorName } from "./theme";

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor: string) {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_AND_FILL_PAIRS: [ColorName, ColorName][] = [
  ...TONES.flatMap((tone): [ColorName, ColorName][] => [
    [tone, "background"],
    [tone, "surface"],
    [tone, `${tone}Tint`],
    ["foreground", `${tone}Tint`],
    ["info", `${tone}Tint`],
    ["onStatus", tone],
  ]),
  ["foreground", "background"],
  ["foreground", "surface"],
  ["foreground", "accentTint"],
  ["placeholder", "surface"],
  ["onPrimary", "primary"],
  ["onAccent", "accent"],
  ["onHeader", "header"],
  ["onHeader", "headerControl"],
  ["onHeaderMuted", "header"],
  ["onHeaderMuted", "headerControl"],
  ["onHeader", "toast"],
  ["accent", "toast"],
  ["ink", "paper"],
];

test.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("keeps every text and fill pair of the %s theme at WCAG AA contrast", (_name, { colors }) => {
  const failingPairs = TEXT_AND_FILL_PAIRS.filter(
    ([text, fill]) => calculateContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
