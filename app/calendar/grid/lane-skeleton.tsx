import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/ui";

import type { FleetRow } from "../layout/fleet-rows";
import { BLOCK_HEIGHT, BLOCK_INSET, NAME_COLUMN_WIDTH } from "../layout/metrics";

const PLACEHOLDERS = [
  { left: "6%", width: "34%" },
  { left: "44%", width: "46%" },
  { left: "18%", width: "52%" },
  { left: "58%", width: "28%" },
] as const;

/** Placeholder blocks over the lanes of `rows`, while their period loads. */
export function LaneSkeleton({ rows }: { rows: FleetRow[] }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.lanes}>
      {rows.map(
        (row, index) =>
          row.kind === "item" && (
            <View
              key={row.key}
              style={[
                styles.block,
                PLACEHOLDERS[index % PLACEHOLDERS.length],
                { top: row.top + BLOCK_INSET },
              ]}
            >
              <Skeleton height={BLOCK_HEIGHT} />
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: { position: "absolute", top: 0, right: 0, bottom: 0, left: NAME_COLUMN_WIDTH },
  block: { position: "absolute" },
});
