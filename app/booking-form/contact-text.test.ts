import { splitContactText } from "./contact-text";

it.each([
  ["  Elena   Sousa ", { name: "Elena Sousa" }],
  ["(305) 555-0142", { phone: "(305) 555-0142" }],
  ["elena77@example.com", { email: "elena77@example.com" }],
  [
    "Elena Sousa, +1 305 555 0142 e@example.com",
    { name: "Elena Sousa", phone: "+1 305 555 0142", email: "e@example.com" },
  ],
  ["Anna Müller 0171/234 56 78", { name: "Anna Müller", phone: "0171/234 56 78" }],
  ["ルーシー　０８０ー９８７６ー５４３２", { name: "ルーシー", phone: "080-9876-5432" }],
  ["Troop 42", { name: "Troop 42" }],
])("splits %j", (text, expected) => {
  expect(splitContactText(text)).toEqual({ name: "", phone: "", email: "", ...expected });
});
