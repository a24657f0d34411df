import { findKeyAt, positionKeys } from "@/lib/keyboard/geometry";
import { findOptionIndex, openAlternateMenu } from "@/lib/keyboard/popups";
import { LAYOUT_IDS } from "@/lib/schemas/settings";
import { getCharacterName } from "./character-names";
import { getLayout } from "./layouts";

const KEYBOARD_SIZE = { width: 320, height: 176 };

function listRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    String.fromCodePoint(first + index)
  );
}

function listCharacters(layoutId) {
  return getLayout(layoutId)
    .pages.flat()
    .map(({ codepoint }) => codepoint);
}

describe("the Universal layout", () => {
  it("has the standard keyboard's characters and the whole Syriac block", () => {
    const expectedCharacters = [
      ...listRange(0x7_00, 0x7_0d),
      ...listRange(0x7_0f, 0x7_4a),
      ...listRange(0x7_4d, 0x7_4f),
      ..."\u0303\u0304\u0307\u0308\u030A\u0323\u0324\u0325\u032D\u032E\u0330\u0331",
      ...listRange(0x6_4b, 0x6_55),
      ..."\u0621\u0670\u0640\u200C\u200D\u2670\u2671\u060C\u061B\u061F.:!-()[]«»",
    ];

    expect(new Set(listCharacters("universal"))).toEqual(
      new Set(expectedCharacters)
    );
  });

  it("counts 120 characters", () => {
    expect(getLayout("universal").charCount).toBe(120);
  });

  it("has no mark on its first page", () => {
    const [firstPage] = getLayout("universal").pages;

    expect(firstPage.map((key) => key.codepoint).join("")).not.toMatch(
      /\p{M}/u
    );
  });

  it("has every long-press alternate on a page too", () => {
    const alternates = getLayout("universal")
      .pages.flat()
      .flatMap((key) => key.longPress);

    expect(listCharacters("universal")).toEqual(
      expect.arrayContaining(alternates)
    );
  });

  it.each(["en", "ar"])("gives each character its own name in %s", (locale) => {
    const names = listCharacters("universal").map(
      (character) => getCharacterName(character)[locale]
    );

    expect(new Set(names).size).toBe(120);
  });
});

it.each([
  "quick",
  "arabic",
])("has the 22 consonants and five vowels on the first page of %s", (layoutId) => {
  const [firstPage] = getLayout(layoutId).pages;

  expect(firstPage.map((key) => key.codepoint)).toEqual(
    expect.arrayContaining([
      ..."ܐܒܓܕܗܘܙܚܛܝܟܠܡܢܣܥܦܨܩܪܫܬ",
      ..."\u0730\u0733\u0736\u073A\u073D",
    ])
  );
});

describe.each(LAYOUT_IDS)("the keys of %s", (layoutId) => {
  const layout = getLayout(layoutId);
  const keysByPage = layout.pages.map((_, pageIndex) =>
    positionKeys(layout, pageIndex, KEYBOARD_SIZE)
  );
  const menus = keysByPage
    .flat()
    .filter((key) => key.definition?.longPress.length > 0)
    .map((key) => ({
      key,
      menu: openAlternateMenu(key.definition, key.frame, KEYBOARD_SIZE.width),
    }));

  it("leave no point of the keyboard without a key", () => {
    const points = Array.from({ length: 320 * 8 }, (_, index) => ({
      x: index % 320,
      y: 22 * Math.floor(index / 320),
    }));

    const uncoveredPoints = points.filter((point) =>
      keysByPage.some((keys) => !findKeyAt(keys, point))
    );

    expect(uncoveredPoints).toEqual([]);
  });

  it("open their alternates inside the screen", () => {
    const frames = menus.map(({ menu }) => menu.frame);

    expect(
      frames.filter(({ left, width }) => left < 0 || left + width > 320)
    ).toEqual([]);
  });

  it("keep their own character selected under a resting finger", () => {
    const misalignedMenus = menus.filter(
      ({ key: { frame }, menu }) =>
        findOptionIndex(menu, frame.left + frame.width / 2) !==
        menu.selectedIndex
    );

    expect(misalignedMenus).toEqual([]);
  });
});
