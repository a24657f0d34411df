import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useState,
} from "react";
import { ScrollView } from "react-native";

const SetSheetContentContext = createContext(null);

// Like the library's portal, it renders a sheet outside the screen that opened it.
function BottomSheetModalProvider({ children }) {
  const [sheetContent, setSheetContent] = useState(null);
  return (
    <SetSheetContentContext value={setSheetContent}>
      {children}
      {sheetContent}
    </SetSheetContentContext>
  );
}

// The library's sheet closes only after a native layout, and its own mock is always open.
function BottomSheetModal({ children, onDismiss, ref }) {
  const setSheetContent = use(SetSheetContentContext);
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  useEffect(() => {
    if (isPresented) {
      setSheetContent(children);
      return () => setSheetContent(null);
    }
  }, [children, isPresented, setSheetContent]);
  return null;
}

export const bottomSheetModule = {
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView: ScrollView,
};
