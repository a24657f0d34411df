import { useLingui } from "@lingui/react/macro";
import Constants from "expo-constants";
import { type ReactNode, useState } from "react";
import { Image, ScrollView, View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { SettingCard } from "@/components/settings/SettingCard";
import { RichText } from "@/components/syriac/RichText";
import { Button } from "@/components/ui/button";
import { DirectionScope } from "@/components/ui/direction-scope";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { FONT_LICENSE_TEXT } from "@/content/font-license";
import { SYRIAC_APP_NAME } from "@/content/interface-phrases";
import appIcon from "../../assets/images/splash-icon.png";

export function AboutScreen(): ReactNode {
  const { t } = useLingui();
  const [isLicenseOpen, setIsLicenseOpen] = useState(false);
  const version = Constants.expoConfig?.version;

  return (
    <Screen>
      <StackHeader title={t`About Qanyo`} />
      <ScrollView contentContainerClassName="gap-2.5 px-4 pb-4">
        <View className="py-3">
          <Image
            aria-hidden
            className="mb-3 self-center"
            source={appIcon}
            style={{ width: 80, height: 80 }}
          />
          <Text className="text-center" variant="title">{t`Qanyo`}</Text>
          <Text
            className="text-center"
            tone="muted"
          >{t`Syriac typing, lookup and drills`}</Text>
          <RichText className="text-center">{t`${SYRIAC_APP_NAME} means “reed pen”`}</RichText>
          <Text
            className="text-center"
            tone="muted"
            variant="caption"
          >{t`Version ${version}`}</Text>
        </View>
        <SettingCard title={t`Your privacy`}>
          <Text tone="muted">
            {t`Qanyo has no account, ads or analytics. Your text, words and progress stay on this phone. When you look up a word online, that word goes to the lexicon you chose, as it would in a browser. Nothing else is sent.`}
          </Text>
        </SettingCard>
        <SettingCard title={t`About the course`}>
          <Text tone="muted">
            {t`The cards, questions, word meanings and Arabic translation were written by AI models and have not been reviewed by a Syriac scholar. A program compares the Syriac forms with those of the Peshitta New Testament. Where your teacher or textbook differs, follow them.`}
          </Text>
        </SettingCard>
        <SettingCard title={t`Credits`}>
          <Text tone="muted">
            {t`Forms are checked against Sedra, edited by George A. Kiraz and James Bennett (Beth Mardutho: The Syriac Institute), and the Peshitta text of the Digital Syriac Corpus (George A. Kiraz and James E. Walters). Their data is not included in the app.`}
          </Text>
          <Text tone="muted">
            {t`The fonts are Noto Sans Syriac and Noto Sans Syriac Western, © 2022 The Noto Project Authors, under the SIL Open Font License 1.1. The icons are Ionicons, © Ionic, under the MIT License.`}
          </Text>
          <Button
            label={t`Read the font license`}
            onPress={() => setIsLicenseOpen(true)}
            variant="outline"
          />
        </SettingCard>
      </ScrollView>
      <Sheet
        isOpen={isLicenseOpen}
        onClose={() => setIsLicenseOpen(false)}
        title={t`Font license`}
      >
        <DirectionScope direction="ltr">
          <Text tone="muted" variant="caption">
            {FONT_LICENSE_TEXT}
          </Text>
        </DirectionScope>
      </Sheet>
    </Screen>
  );
}
