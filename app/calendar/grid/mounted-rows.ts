import {
  createContext,
  startTransition,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  advanceMountedRows,
  selectVisibleRows,
  type FleetRow,
  type ItemRow,
} from "../layout/fleet-rows";
import { ROW_HEIGHT } from "../layout/metrics";
import type { GridScroll } from "./use-grid-scroll";

const OVERSCAN = 5 * ROW_HEIGHT;
const MAX_ROWS_PER_FRAME = 2;

interface RowWindow {
  rows: FleetRow[];
  periodKey: string;
  /** The scroll offset, rounded to a row's height. */
  top: number;
  mountedRows: FleetRow[];
}

export const MountedRowsContext = createContext<FleetRow[]>([]);

/** Renders each mounted fleet item's row. Scrolling re-renders this and not its parent. */
export function MountedRows({ renderRow }: { renderRow: (row: ItemRow) => ReactNode }) {
  return use(MountedRowsContext).map((row) => row.kind === "item" && renderRow(row));
}

function createWindow(rows: FleetRow[], periodKey: string, top: number, height: number): RowWindow {
  const roundingMargin = top === 0 ? 0 : ROW_HEIGHT / 2;
  return {
    rows,
    periodKey,
    top,
    mountedRows: selectVisibleRows(rows, top, height, roundingMargin),
  };
}

function advanceWindow(window: RowWindow, top: number, height: number): RowWindow {
  const targetRows = selectVisibleRows(window.rows, top, height, OVERSCAN);
  const mountedRows = advanceMountedRows(
    window.mountedRows,
    targetRows,
    top + height / 2,
    MAX_ROWS_PER_FRAME,
  );
  return mountedRows === window.mountedRows && top === window.top
    ? window
    : { ...window, top, mountedRows };
}

/**
 * A new period first mounts only the rows in the viewport. All others, then and while scrolling,
 * mount a few per frame in transitions, so that no task is long.
 */
export function useRowWindow(rows: FleetRow[], periodKey: string, scroll: GridScroll) {
  const { scrollY, contentOffset, viewportHeight } = scroll;
  const [window, setWindow] = useState(() =>
    createWindow(rows, periodKey, contentOffset.y, viewportHeight),
  );
  if (window.rows !== rows || window.periodKey !== periodKey) {
    setWindow(createWindow(rows, periodKey, window.top, viewportHeight));
  }

  const topRef = useRef(contentOffset.y);
  /** Requests the next step. It is null from that request until the step has committed. */
  const requestStepRef = useRef<(() => void) | null>(null);
  useEffect(() => {
    let frameId: number | undefined;
    requestStepRef.current = () => {
      if (advanceWindow(window, topRef.current, viewportHeight) === window) return;
      requestStepRef.current = null;
      frameId = requestAnimationFrame(() => {
        const top = topRef.current;
        // A copy, so that this effect runs again even if the scroll has returned meanwhile.
        startTransition(() =>
          setWindow((current) => ({ ...advanceWindow(current, top, viewportHeight) })),
        );
      });
    };
    requestStepRef.current();
    return () => {
      if (frameId !== undefined) cancelAnimationFrame(frameId);
    };
  }, [viewportHeight, window]);

  const reportTop = useCallback((top: number) => {
    topRef.current = top;
    requestStepRef.current?.();
  }, []);
  const reportedTop = useSharedValue(contentOffset.y);
  const onScroll = useAnimatedScrollHandler(({ contentOffset: { y } }) => {
    scrollY.set(y);
    const top = Math.round(y / ROW_HEIGHT) * ROW_HEIGHT;
    if (top === reportedTop.get()) return;
    reportedTop.set(top);
    scheduleOnRN(reportTop, top);
  });

  return { mountedRows: window.mountedRows, onScroll };
}
