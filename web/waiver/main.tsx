import "../shared/styles/index.css";
import "./waiver.css";

import { render } from "preact";

import { createLinkApi } from "./link-api";
import { WaiverPage } from "./waiver-page";

const token = location.pathname.split("/").filter(Boolean).at(-1) ?? "";

render(<WaiverPage api={createLinkApi(token)} />, document.body);
