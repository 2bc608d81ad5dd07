export { ActionSheet, type SheetAction } from "./action-sheet";
export { Badge } from "./badge";
export { Banner, ReadOnlyNotice } from "./banner";
export { BaseInput } from "./base-input";
export { Button, type LabeledAction } from "./button";
export { Card, HeaderCard, ListGroup } from "./card";
export { Chip, ChipRow } from "./chip";
export { CraftIcon } from "./craft-icon";
export { DateTimeField } from "./date-time-field";
export { EmptyState } from "./empty-state";
export { Field } from "./field";
export {
  FormAmountField,
  FormEmailField,
  FormPhoneField,
  FormSelectField,
  FormTextField,
} from "./form-fields";
export { FormScreen } from "./form-screen";
export { HeaderNotice, StackHeader, TabHeader } from "./header";
export { Icon, type IconName } from "./icon";
export { AddButton, IconButton } from "./icon-button";
export { Waves } from "./illustration";
export { Column, Divider, Row } from "./layout";
export { ListRow, SectionTitle, ValueRow } from "./list-row";
export { QrCode } from "./qr-code";
export { QueryState, type QueryStatus } from "./query-state";
export { ActionBar, Screen, ScreenList, useBottomInset } from "./screen";
export { ScreenLayout } from "./screen-layout";
export { SearchField } from "./search-field";
export { SegmentedControl } from "./segmented-control";
export { RadioGroup, SelectField, SelectSheet, type SelectOption } from "./select";
export { Sheet } from "./sheet";
export { FormSkeleton, ListSkeleton, Skeleton } from "./skeleton";
export { StatCard, StatRow } from "./stat";
export { StepperRow } from "./stepper";
export { Checkbox, Switch, SwitchRow } from "./switch";
export { Text } from "./text";
export { AmountField, EmailField, PhoneField, TextField } from "./text-field";
export { AppMark, Avatar, CraftTile, IconTile } from "./tiles";
export { dismissToast, showToast } from "./toast";
export { Touchable } from "./touchable";
export { useRefreshControl } from "./use-refresh-control";
export type { Tone } from "@/constants/theme";
