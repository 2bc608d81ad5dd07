import "../shared/styles/index.css";

import { render } from "preact";

import { Page, PageContent } from "../shared/page";
import { Skeleton } from "../shared/skeleton";

render(
  <Page title="Book online">
    <PageContent>
      <Skeleton heights={[44, 84, 84, 84]} />
    </PageContent>
  </Page>,
  document.body,
);
