import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { isSheetOpenAtom } from "@/store/sheet";

/** Draws an open `Sheet` over `children`, and hides them from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const isSheetOpen = useAtomValue(isSheetOpenAtom);

  // A collapsable view would be created when it is hidden, which reparents every native screen.
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isSheetOpen} className="flex-1" collapsable={false}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
