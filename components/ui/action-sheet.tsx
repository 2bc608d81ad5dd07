import { ListGroup } from "./card";
import type { IconName } from "./icon";
import { ListRow } from "./list-row";
import { Sheet, type SheetProps } from "./sheet";

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  destructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps extends Pick<SheetProps, "isOpen" | "onClose" | "title" | "subtitle"> {
  actions: SheetAction[];
}

/** Menu that closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(({ label, icon, description, destructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            accessibilityLabel={label}
            subtitle={description}
            icon={icon}
            destructive={destructive}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
