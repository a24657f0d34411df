import { createStore } from "jotai";
import { queryTextAtom } from "./lookup-query";
import { createSyriacEditor } from "./syriac-editor";

it("follows a text atom that answers an edit with its previous value", () => {
  const editor = createSyriacEditor(createStore(), queryTextAtom, 100);
  editor.subscribe(jest.fn());
  editor.applyNativeEdit("ܫܠܡܐ");

  editor.applyNativeEdit("ܫܠܡܐ ܠܟܘܢ");

  expect(editor.getState().text).toBe("ܫܠܡܐ");
});
