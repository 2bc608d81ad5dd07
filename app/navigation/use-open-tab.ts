import { CommonActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { TabParamList } from "./types";

type OpenTab = <Name extends keyof TabParamList>(name: Name, params?: TabParamList[Name]) => void;

/** Returns a function that closes every screen above the tabs and selects a tab. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return useCallback(
    (name, params) =>
      navigation.dispatch(CommonActions.navigate("Tabs", { screen: name, params }, { pop: true })),
    [navigation],
  );
}
