import { useLingui } from "@lingui/react/macro";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { LayoutSwitch } from "@/components/keyboard/LayoutSwitch";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { ResetProgressRow } from "@/components/settings/ResetProgressRow";
import { SettingCard } from "@/components/settings/SettingCard";
import { ScriptSwitch } from "@/components/syriac/ScriptSwitch";
import { SyriacText } from "@/components/syriac/SyriacText";
import { Card } from "@/components/ui/card";
import { LinkCard } from "@/components/ui/link-card";
import { SectionHeading } from "@/components/ui/section-heading";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SwitchRow } from "@/components/ui/switch-row";
import { IconTile } from "@/components/ui/tile";
import { SYRIAC_APP_NAME } from "@/content/interface-phrases";
import type { Locale } from "@/lib/locale";
import type { StackScreenProps } from "@/navigation/routes";
import { setDefaultLayoutAtom } from "@/store/draft";
import {
  defaultLayoutAtom,
  localeAtom,
  showTranslitAtom,
  updateSettingsAtom,
} from "@/store/settings";

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_SEGMENTS: { label: string; value: Locale }[] = [
  { value: "en", label: "English" },
  { value: "ar", label: "العربية" },
];

export function SettingsScreen({
  navigation,
}: StackScreenProps<"Settings">): ReactNode {
  const { t } = useLingui();
  const defaultLayout = useAtomValue(defaultLayoutAtom);
  const showTranslit = useAtomValue(showTranslitAtom);
  const locale = useAtomValue(localeAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  const setDefaultLayout = useSetAtom(setDefaultLayoutAtom);

  return (
    <Screen>
      <StackHeader title={t`Settings`} />
      <ScrollView contentContainerClassName="gap-2.5 px-4 pb-4">
        <SectionHeading title={t`Syriac`} />
        <SettingCard title={t`Script style`}>
          <SyriacText
            align="center"
            aria-hidden
            className="-my-3"
            fontSize={40}
            tone="primary"
          >
            {SYRIAC_APP_NAME}
          </SyriacText>
          <ScriptSwitch />
        </SettingCard>
        <SettingCard title={t`Default keyboard layout`}>
          <LayoutSwitch onChange={setDefaultLayout} value={defaultLayout} />
        </SettingCard>
        <Card className="p-3.5">
          <SwitchRow
            description={t`Latin letters under the grammar examples`}
            label={t`Show transliteration`}
            onChange={(isShown) => updateSettings({ showTranslit: isShown })}
            value={showTranslit}
          />
        </Card>

        <SectionHeading title={t`Dictionary and drills`} />
        <LinkCard
          onPress={() => navigation.navigate("Sources")}
          subtitle={t`Choose where words are looked up`}
          tile={<IconTile icon="library-outline" />}
          title={t`Manage sources`}
        />
        <ResetProgressRow />

        <SectionHeading title={t`App`} />
        <SettingCard title={t`Interface language`}>
          <SegmentedControl
            label={t`Interface language`}
            onChange={(uiLocale) => updateSettings({ uiLocale })}
            segments={LANGUAGE_SEGMENTS}
            value={locale}
          />
        </SettingCard>
        <LinkCard
          onPress={() => navigation.navigate("About")}
          subtitle={t`Privacy, credits and licenses`}
          tile={<IconTile icon="information-circle-outline" />}
          title={t`About Qanyo`}
        />
      </ScrollView>
    </Screen>
  );
}
