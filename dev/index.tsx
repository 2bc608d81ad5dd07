import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { App } from "@/app/app";

import { previewServices } from "./services";

registerRootComponent(() => <App services={previewServices} />);
