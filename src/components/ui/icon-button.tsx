import type { ReactNode } from "react";
import type { ColorToken } from "@/hooks/use-theme-color";
import { mergeClassNames } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  color?: ColorToken;
  icon: IconName;
  /** The accessibility label. */
  label: string;
}

export function IconButton({
  icon,
  label,
  color,
  className,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames(
        "size-11 items-center justify-center rounded-button",
        className
      )}
      {...touchableProps}
    >
      <Icon color={color} name={icon} size={24} />
    </Touchable>
  );
}
