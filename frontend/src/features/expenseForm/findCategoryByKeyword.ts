import { CATEGORY_IDS, type CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import { normalizeSearchText } from '../../components/normalizeSearchText';
import { i18n } from '../../i18n/i18n';

const WORD_SEPARATOR = /[\s,.:;!?()'’/&+-]+/;

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(WORD_SEPARATOR);
}

function indexKeywords(): Map<string, CategoryId> {
  return new Map(
    CATEGORY_IDS.filter((categoryId) => categoryId !== 'other').flatMap((categoryId) =>
      splitWords(i18n.t(`expenseForm.categoryKeywords.${categoryId}`)).map(
        (keyword) => [keyword, categoryId] as const,
      ),
    ),
  );
}

/** Returns the category of the first word in `description` that is a keyword in the app's language. */
export function findCategoryByKeyword(description: string): CategoryId | undefined {
  const categoryIdsByKeyword = indexKeywords();
  return splitWords(description)
    .map((word) => categoryIdsByKeyword.get(word))
    .find((categoryId) => categoryId !== undefined);
}
