import { getGrammarTopic } from "../../src/content/course";
import { defineScene } from "../support/scenes";

const grammarProgress = [
  { topicId: "alphabet", lastCardIndex: 3 },
  { topicId: "vowels", lastCardIndex: 1 },
];

defineScene(
  "grammar",
  { grammarProgress },
  async ({ page, captureState, translateMessage, uiLocale }) => {
    const openDeck = (topicId) =>
      page
        .getByRole("button", { name: getGrammarTopic(topicId, uiLocale).title })
        .first()
        .click();

    await page.getByRole("tab", { name: translateMessage("Grammar") }).click();
    await captureState("grammar");
    await openDeck("alphabet");
    await captureState("deck-scripts");
    await page.getByRole("button", { name: translateMessage("Back") }).click();
    await openDeck("suffixes");
    await captureState("deck");
  }
);
