import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { DirectionScope } from "@/components/ui/direction-scope";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTextDirection } from "@/hooks/use-text-direction";

const DELETE_THRESHOLD = 96;

interface SwipeToDeleteProps {
  children: (isSwiping: boolean) => ReactNode;
  /** Changes when the list recycles the row for another item. */
  itemId: string;
  onDelete: () => void;
}

/** Calls `onDelete` when `children` are swiped toward the start edge. */
export function SwipeToDelete({
  itemId,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { t } = useLingui();
  const direction = useTextDirection();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const previousItemIdRef = useRef(itemId);
  const [isSwiping, setIsSwiping] = useState(false);

  useLayoutEffect(() => {
    if (previousItemIdRef.current !== itemId) {
      previousItemIdRef.current = itemId;
      swipeableRef.current?.reset();
      setIsSwiping(false);
    }
  }, [itemId]);

  function handleOpen(): void {
    onDelete();
    // The list may reuse this row for the same item after Undo.
    swipeableRef.current?.close();
  }

  // Swipeable measures the action when a swipe starts, so its container is always mounted.
  function renderAction(): ReactNode {
    return (
      <DirectionScope aria-hidden className="flex-1" direction={direction}>
        {isSwiping ? (
          <View className="flex-1 flex-row items-center justify-end gap-2 rounded-card bg-destructive px-4">
            <Text tone="onPrimary" variant="label">{t`Delete`}</Text>
            <Icon color="primary-foreground" name="trash-outline" />
          </View>
        ) : null}
      </DirectionScope>
    );
  }

  // Swipeable measures its actions in the direction that the app started with.
  return (
    <DirectionScope className="px-4 pb-2.5" direction="ltr">
      <Swipeable
        leftThreshold={DELETE_THRESHOLD}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableOpen={handleOpen}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        ref={swipeableRef}
        renderLeftActions={direction === "rtl" ? renderAction : undefined}
        renderRightActions={direction === "ltr" ? renderAction : undefined}
        rightThreshold={DELETE_THRESHOLD}
      >
        <DirectionScope direction={direction}>
          {children(isSwiping)}
        </DirectionScope>
      </Swipeable>
    </DirectionScope>
  );
}
