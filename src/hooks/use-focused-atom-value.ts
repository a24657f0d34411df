import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type Atom, useStore } from "jotai";
import { startTransition, useCallback, useState } from "react";

/**
 * Like `useAtomValue`, but subscribes only while the screen has focus, so that
 * a covered screen neither re-renders nor keeps `sourceAtom` recomputing.
 */
export function useFocusedAtomValue<T>(sourceAtom: Atom<T>): T {
  const navigation = useNavigation();
  const store = useStore();
  const [value, setValue] = useState(() => store.get(sourceAtom));

  useFocusEffect(
    useCallback(() => {
      // A transition keeps this update from delaying the navigation that caused it.
      startTransition(() => setValue(store.get(sourceAtom)));
      return store.sub(sourceAtom, () => {
        // The blur event that ends the subscription comes one render after `navigate`.
        if (navigation.isFocused()) {
          setValue(store.get(sourceAtom));
        }
      });
    }, [navigation, sourceAtom, store])
  );

  return value;
}
