import { computeTableLayout } from "./table-layout";

const exampleTable = {
  table: [
    ["Meaning", "Singular", "Plural"],
    ["kingdom", "ܡܰܠܟܽܘܬܳܐ", "ܡܰܠܟ̈ܘܳܬܳܐ"],
  ],
  transliterations: [],
};

it("puts every column side by side when they fit", () => {
  const layout = computeTableLayout(exampleTable, 500, "estrangela");

  expect(layout).toMatchObject({
    stackedColumnIndexes: [],
    syriacFontSize: 30,
  });
});

it("moves the text above the forms before it shrinks them", () => {
  const layout = computeTableLayout(exampleTable, 324, "estrangela");

  expect(layout).toMatchObject({
    stackedColumnIndexes: [0],
    syriacFontSize: 30,
  });
});

it("shrinks forms that do not fit side by side on their own", () => {
  const layout = computeTableLayout(exampleTable, 254, "estrangela");

  expect(layout.syriacFontSize).toBe(25);
});

it("gives each form a line rather than shrink it below a readable size", () => {
  const layout = computeTableLayout(exampleTable, 200, "estrangela");

  expect(layout).toMatchObject({ isStaggered: true, syriacFontSize: 30 });
});
