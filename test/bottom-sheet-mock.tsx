import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { FlatList, ScrollView, TextInput, View } from "react-native";

// The library's own mock renders a modal's content even while the modal is closed.

interface BottomSheetModalProps {
  ref?: Ref<unknown>;
  children: ReactNode;
  footerComponent?: (props: object) => ReactNode;
  handleComponent?: ((props: object) => ReactNode) | null;
  onDismiss?: () => void;
}

export function BottomSheetModal({
  ref,
  children,
  footerComponent: Footer,
  handleComponent: Handle,
  onDismiss,
}: BottomSheetModalProps) {
  const [isVisible, setIsVisible] = useState(false);
  const isPresented = useRef(false);

  useImperativeHandle(ref, () => {
    const present = () => {
      isPresented.current = true;
      setIsVisible(true);
    };
    const dismiss = () => {
      if (!isPresented.current) return;
      isPresented.current = false;
      setIsVisible(false);
      onDismiss?.();
    };
    return { present, dismiss, close: dismiss };
  });

  if (!isVisible) return null;
  return (
    <View>
      {Handle && <Handle />}
      {children}
      {Footer && <Footer />}
    </View>
  );
}

const renderChildren = ({ children }: { children: ReactNode }) => children;

export const BottomSheetModalProvider = renderChildren;
export const BottomSheetFooter = renderChildren;
export const BottomSheetBackdrop = () => null;
export const BottomSheetView = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetFlatList = FlatList;
export const BottomSheetTextInput = TextInput;
export const useBottomSheetTimingConfigs = (config: unknown) => config;
export const useBottomSheetSpringConfigs = (config: unknown) => config;
