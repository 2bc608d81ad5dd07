import { IconTile, ListRow, type IconName, type Tone } from "./ui";

interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  value?: string;
  onPress: () => void;
}

/** Row of a navigation menu. */
export function MenuRow({ icon, tone, ...rowProps }: MenuRowProps) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} size={38} />} {...rowProps} />;
}
