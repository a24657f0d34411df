import { fireEvent, screen } from "@testing-library/react-native";
import { pressButton, pressHardwareBack } from "../support/render-app";
import { fillField, renderSources } from "./actions";

describe("the Add source form", () => {
  async function renderForm() {
    const services = await renderSources();
    await pressButton("Add source");
    return services;
  }

  it("saves trimmed fields and returns to the list", async () => {
    const { storage } = await renderForm();
    await fillField("Name", " Glossary ");
    await fillField("URL template", " HTTPS://example.org/{word} ");

    await pressButton("Save");

    expect(screen.getByRole("radio", { name: "Glossary" })).toBeOnTheScreen();
    expect(storage.readCollection("sources")[3]).toMatchObject({
      name: "Glossary",
      urlTemplate: "HTTPS://example.org/{word}",
      keepVowels: false,
    });
  });

  it("previews the URL for a sample word", async () => {
    await renderForm();

    await fillField("URL template", "https://example.org/{word}");

    expect(
      screen.getByText("https://example.org/%DC%A1%DC%A0%DC%9F%DC%90")
    ).toBeOnTheScreen();
  });

  it("names the cause under each invalid field", async () => {
    await renderForm();
    await fillField("URL template", "http://example.org/{word}");

    await pressButton("Save");

    expect(screen.getByText("Enter a name for this source")).toBeOnTheScreen();
    expect(
      screen.getByText("The template must start with https://")
    ).toBeOnTheScreen();
  });

  it("inserts the placeholder over the selection", async () => {
    await renderForm();
    await fillField("URL template", "https://example.org/abc.html");
    fireEvent(screen.getByLabelText("URL template"), "selectionChange", {
      nativeEvent: { selection: { start: 20, end: 23 } },
    });

    await pressButton("Insert {word}");

    expect(screen.getByLabelText("URL template")).toHaveDisplayValue(
      "https://example.org/{word}.html"
    );
  });

  it("keeps typed text when the user chooses to keep editing", async () => {
    await renderForm();
    await fillField("Name", "Glossary");

    await pressHardwareBack();
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Glossary");
  });

  it("leaves without saving after Discard", async () => {
    const { storage } = await renderForm();
    await fillField("Name", "Glossary");

    await pressButton("Back");
    await pressButton("Discard");

    expect(screen.getByRole("heading", { name: "Sources" })).toBeOnTheScreen();
    expect(storage.readCollection("sources")).toBeUndefined();
  });
});
