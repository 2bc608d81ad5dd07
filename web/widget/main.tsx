import "../shared/styles/index.css";
import "./styles/layout.css";
import "./styles/choices.css";
import "./styles/summary.css";

import { render } from "preact";

import { connectToHost, isEmbedded } from "./embedding";
import { Widget } from "./widget";

if (isEmbedded) connectToHost();
render(<Widget />, document.body);
