import { NavigationContext } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactNode, use, useDeferredValue } from "react";
import { ScriptStyleContext } from "@/hooks/use-script-style";
import { scriptStyleAtom } from "@/store/settings";

/** Provides the script style. A hidden screen receives a change in a deferred render, after the visible one. */
export function ScriptStyleScope({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const scriptStyle = useAtomValue(scriptStyleAtom);
  const deferredScriptStyle = useDeferredValue(scriptStyle);
  // A sheet has no navigation context.
  const isVisible = use(NavigationContext)?.isFocused() ?? true;

  return (
    <ScriptStyleContext value={isVisible ? scriptStyle : deferredScriptStyle}>
      {children}
    </ScriptStyleContext>
  );
}
