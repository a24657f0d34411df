import AsyncStorage from "@react-native-async-storage/async-storage";
import { render } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { TextInput } from "react-native";
import { advanceTime, pressControl } from "../support/render-app";
import "../../index";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));

// The Jest preset's TextInput lacks this native method.
TextInput.prototype.setSelection = jest.fn();

it("runs the production entry on the device storage", async () => {
  const [[RootComponent]] = registerRootComponent.mock.calls;
  render(<RootComponent />);
  await advanceTime(0);

  await pressControl("radio", "Estrangela");

  expect(await AsyncStorage.getItem("qanyo.settings")).toContain(
    '"scriptStyle":"estrangela"'
  );
});
