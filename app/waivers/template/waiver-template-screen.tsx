import { FormLoader } from "@/components/form-loader";
import { ReadOnlyNotice, Screen, StackHeader } from "@/components/ui";
import { useIsOwner } from "@/hooks/use-session";
import { useWaiverTemplateQuery } from "@/hooks/use-waiver-template";

import { TemplateEditor } from "./template-editor";
import { TemplatePreview } from "./template-preview";

const TITLE = "Waiver template";

export function WaiverTemplateScreen() {
  const templateQuery = useWaiverTemplateQuery();
  const isOwner = useIsOwner();
  return (
    <FormLoader title={TITLE} query={templateQuery} select={(template) => template}>
      {(template) =>
        isOwner ? (
          <TemplateEditor title={TITLE} template={template} />
        ) : (
          <Screen header={<StackHeader title={TITLE} leading="close" />}>
            <ReadOnlyNotice />
            <TemplatePreview text={template.text} />
          </Screen>
        )
      }
    </FormLoader>
  );
}
