import type { WaiverConfirmation } from "../../lib/api/schema";
import { countMissingWaivers, describeProgress } from "../../lib/waivers/messages";
import { Button, LinkButton } from "../shared/button";
import { Card } from "../shared/card";
import { Icon } from "../shared/icon";
import { checkCircleIcon, checkIcon, downloadIcon } from "../shared/icons";
import { MessageState } from "../shared/message-state";
import { PageContent } from "../shared/page";

type ConfirmationProps = { confirmation: WaiverConfirmation; onNextRider: () => void };

export function Confirmation({ confirmation, onNextRider }: ConfirmationProps) {
  const { form, riderNames, copyUrl } = confirmation;
  const isComplete = countMissingWaivers(form) === 0;
  return (
    <PageContent
      actions={
        <Button variant={isComplete ? "secondary" : "primary"} onClick={onNextRider}>
          {isComplete ? "Add another rider" : "Next rider"}
        </Button>
      }
    >
      <MessageState
        icon={checkIcon}
        tone="success"
        title="You’re all set"
        message={`${describeProgress(form)}${isComplete ? "" : " The same link works for them."}`}
      />
      <Card>
        {riderNames.map((name) => (
          <div key={name} className="row signed-rider">
            <Icon path={checkCircleIcon} />
            <strong className="grow">{name}</strong>
            <span className="caption">Signed</span>
          </div>
        ))}
        <LinkButton variant="secondary" icon={downloadIcon} href={copyUrl}>
          Download your copy
        </LinkButton>
      </Card>
    </PageContent>
  );
}
