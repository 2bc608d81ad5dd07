import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/app";
import { nativeServices } from "@/lib/services/native";

registerRootComponent(() => createElement(App, { services: nativeServices }));
