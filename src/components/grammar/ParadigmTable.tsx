import type { ReactNode } from "react";
import { View } from "react-native";
import {
  CourseText,
  TEXT_ALIGNMENT_CLASS_NAMES,
  type TextAlignment,
} from "@/components/syriac/CourseText";
import { RichText } from "@/components/syriac/RichText";
import { mergeClassNames } from "@/components/ui/class-names";
import { useScriptStyle } from "@/hooks/use-script-style";
import { useTextDirection } from "@/hooks/use-text-direction";
import { MAX_FITTED_FONT_SCALE, useTextWidth } from "@/hooks/use-text-width";
import type { ExampleTable, GrammarCard } from "@/lib/course/types";
import { COLUMN_GAP, computeTableLayout } from "@/lib/grammar/table-layout";
import type { TextDirection } from "@/lib/locale";
import { isSyriacOnly } from "@/lib/syriac/text-width";
import { Transliteration } from "./Transliteration";

/** The screen's gutters and the card's padding and border. */
const HORIZONTAL_INSET = 66;
const ROW_STYLE = {
  alignItems: "center",
  flexDirection: "row",
  columnGap: COLUMN_GAP,
} as const;

function getColumnAlignment(
  position: number,
  columnCount: number,
  direction: TextDirection
): TextAlignment {
  if (columnCount === 1) {
    return direction === "rtl" ? "start" : "end";
  }
  if (position === 0) {
    return "start";
  }
  return position === columnCount - 1 ? "end" : "center";
}

interface ParadigmTableProps {
  content: ExampleTable & Pick<GrammarCard, "columnScriptStyles">;
  /** Indexes `content.table`, whose row 0 holds the headings. */
  highlightedRowIndex?: number | null;
}

/** A table for a full-width card with `px-4`. It never scrolls sideways. */
export function ParadigmTable({
  content,
  highlightedRowIndex,
}: ParadigmTableProps): ReactNode {
  const direction = useTextDirection();
  const layout = computeTableLayout(
    content,
    useTextWidth(HORIZONTAL_INSET),
    useScriptStyle()
  );
  const columns = layout.columns.map((column, position) => ({
    ...column,
    align: getColumnAlignment(position, layout.columns.length, direction),
  }));
  const [headingRow, ...rows] = content.table.map((cells, rowIndex) => ({
    cells,
    rowIndex,
    isHighlighted: rowIndex === highlightedRowIndex,
  }));

  return (
    <View>
      <View className="pb-2" style={ROW_STYLE}>
        {columns.map(({ columnIndex, weight, align }) => (
          <RichText
            className={TEXT_ALIGNMENT_CLASS_NAMES[align]}
            key={columnIndex}
            maxFontSizeMultiplier={MAX_FITTED_FONT_SCALE}
            style={{ flex: weight }}
            tone="muted"
            variant="overline"
          >
            {headingRow?.cells[columnIndex] ?? ""}
          </RichText>
        ))}
      </View>
      {rows.map(({ cells, rowIndex, isHighlighted }) => (
        <View
          accessible
          aria-selected={isHighlighted}
          className={mergeClassNames(
            "min-h-11 justify-center border-border border-t",
            isHighlighted && "-mx-4 bg-primary-tint px-4"
          )}
          key={rowIndex}
          role="row"
        >
          {layout.stackedColumnIndexes.map((columnIndex) => (
            <RichText
              className="pt-2"
              key={columnIndex}
              variant={isHighlighted ? "label" : "body"}
            >
              {cells[columnIndex] ?? ""}
            </RichText>
          ))}
          <View style={layout.isStaggered ? undefined : ROW_STYLE}>
            {columns.map(({ columnIndex, weight, align }) => (
              <View
                className={
                  isSyriacOnly(cells[columnIndex] ?? "") ? undefined : "py-2"
                }
                key={columnIndex}
                style={layout.isStaggered ? undefined : { flex: weight }}
              >
                <CourseText
                  align={align}
                  maxFontSizeMultiplier={MAX_FITTED_FONT_SCALE}
                  scriptStyle={
                    content.columnScriptStyles?.[columnIndex] ?? undefined
                  }
                  syriacFontSize={layout.syriacFontSize}
                  tone={isHighlighted ? "primary" : "default"}
                  variant={isHighlighted ? "label" : "body"}
                >
                  {cells[columnIndex] ?? ""}
                </CourseText>
                <Transliteration
                  align={align}
                  text={content.transliterations[rowIndex]?.[columnIndex]}
                />
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
