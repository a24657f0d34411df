import { t } from "@lingui/core/macro";
import { WORD_PLACEHOLDER } from "@/lib/lookup/template";
import {
  MAX_SOURCE_NAME_LENGTH,
  MAX_TEMPLATE_LENGTH,
} from "@/lib/schemas/lookup-source";

/** Translates an issue code of `sourceFieldsSchema`. */
export function describeSourceError(code?: string): string | undefined {
  switch (code) {
    case "nameEmpty":
      return t`Enter a name for this source`;
    case "nameTooLong":
      return t`The name is too long. Use at most ${MAX_SOURCE_NAME_LENGTH} characters.`;
    case "templateTooLong":
      return t`The template is too long. Use at most ${MAX_TEMPLATE_LENGTH} characters.`;
    case "notHttps":
      return t`The template must start with https://`;
    case "hostMissing":
      return t`The template needs a site name after https://, such as example.org`;
    case "placeholderMissing":
      return t`The template must contain ${WORD_PLACEHOLDER} where the word goes`;
    case "placeholderRepeated":
      return t`The template must contain ${WORD_PLACEHOLDER} only once`;
    default:
      return;
  }
}
