import { useImperativeHandle, useState } from "react";
import { ScrollView, View } from "react-native";

// The library's sheet closes only after a native layout, and its own mock is always open.
function BottomSheetModal({ children, onDismiss, ref }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? <View>{children}</View> : null;
}

export const bottomSheetModule = {
  BottomSheetModal,
  BottomSheetModalProvider: View,
  BottomSheetScrollView: ScrollView,
};
