import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";
import { App } from "@/App";
import { deviceServices } from "@/services/device-services";
import { BaselineInput } from "./BaselineInput";
import { adaptBrowserDocument } from "./browser-document";
import { browserServices } from "./browser-services";

const isBrowser = Platform.OS === "web";
const services = isBrowser ? browserServices : deviceServices;

if (isBrowser) {
  adaptBrowserDocument();
}

if (isBrowser && location.search === "?baseline") {
  registerRootComponent(BaselineInput);
} else {
  registerRootComponent(() => createElement(App, { services }));
}
