import { splitLinkSegments } from "./link-segments";

function listLinkedTexts(text: string, names: string[]): string[] {
  const bookings = names.map((customerName, index) => ({
    bookingId: `booking-${index}`,
    customerName,
    description: "",
    badgeLabel: "",
    badgeTone: "muted" as const,
  }));
  return splitLinkSegments(text, bookings).flatMap((part) => (part.bookingId ? [part.text] : []));
}

it.each([
  ["prefers the longer name", "Ann Lee is late", ["Ann", "Ann Lee"], ["Ann Lee"]],
  ["ignores a name inside a word", "Annabel and JoAnn", ["Ann"], []],
  ["skips a name with two bookings", "Ann is late", ["Ann", "Ann"], []],
  ["treats pattern characters as text", "A (.*) is late", ["A (.*)"], ["A (.*)"]],
])("%s", (_title, text, names, expected) => {
  expect(listLinkedTexts(text, names)).toEqual(expected);
});
