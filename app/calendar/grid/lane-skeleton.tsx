import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/ui";

import { BLOCK_HEIGHT, BLOCK_INSET, NAME_COLUMN_WIDTH, ROW_HEIGHT } from "../layout/metrics";
import { MountedRows } from "./mounted-rows";

const PLACEHOLDERS = [
  { left: "6%", width: "34%" },
  { left: "44%", width: "46%" },
  { left: "18%", width: "52%" },
  { left: "58%", width: "28%" },
] as const;

/** Placeholder blocks over the lanes, while their period loads. */
export function LaneSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.lanes}>
      <MountedRows
        renderRow={({ key, top }) => (
          <View
            key={key}
            style={[
              styles.block,
              PLACEHOLDERS[Math.floor(top / ROW_HEIGHT) % PLACEHOLDERS.length],
              { top: top + BLOCK_INSET },
            ]}
          >
            <Skeleton height={BLOCK_HEIGHT} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: { position: "absolute", top: 0, right: 0, bottom: 0, left: NAME_COLUMN_WIDTH },
  block: { position: "absolute" },
});
