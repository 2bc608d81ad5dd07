import { ActivityIndicator } from "react-native";

import { Banner, Icon, IconTile, ListGroup, ListRow, Sheet, type IconName } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useShareExportMutation, type ExportKind } from "@/hooks/use-reports";
import { useTheme } from "@/hooks/use-theme";

import { formatPeriod, type ReportPeriod } from "./report-period";

const EXPORTS: { kind: ExportKind; title: string; icon: IconName }[] = [
  { kind: "bookings", title: "Bookings", icon: "calendar-check-outline" },
  { kind: "payments", title: "Payments and refunds", icon: "cash-multiple" },
  { kind: "customers", title: "Customers", icon: "account-multiple-outline" },
];

interface ExportSheetProps {
  isOpen: boolean;
  period: ReportPeriod;
  onClose: () => void;
}

export function ExportSheet({ isOpen, period, onClose }: ExportSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Export" subtitle="CSV files that open in Excel">
      <ExportOptions period={period} />
    </Sheet>
  );
}

function ExportOptions({ period }: { period: ReportPeriod }) {
  const { colors } = useTheme();
  const periodLabel = formatPeriod(period, useToday());
  const shareExport = useShareExportMutation(period);
  return (
    <>
      <ListGroup>
        {EXPORTS.map(({ kind, title, icon }) => (
          <ListRow
            key={kind}
            title={title}
            subtitle={kind === "customers" ? "Everyone on your list" : periodLabel}
            leading={<IconTile icon={icon} size={40} />}
            trailing={
              shareExport.isPending && shareExport.variables === kind ? (
                <ActivityIndicator aria-label="Preparing the file" color={colors.primary} />
              ) : (
                <Icon name="export-variant" />
              )
            }
            onPress={() => {
              if (!shareExport.isPending) shareExport.mutate(kind);
            }}
          />
        ))}
      </ListGroup>
      {shareExport.isError && (
        <Banner
          tone="error"
          message="Couldn’t get the file. Check your connection and try again."
        />
      )}
    </>
  );
}
