import { i18n } from '../../i18n/i18n';
import { findCategoryByKeyword } from './findCategoryByKeyword';

afterEach(() => i18n.changeLanguage('en'));

it('finds a keyword among other words and punctuation', () => {
  expect(findCategoryByKeyword('March (Electricity)')).toBe('utilities');
});

it('uses the first of several keywords', () => {
  expect(findCategoryByKeyword('Taxi to the hotel')).toBe('transport');
});

it('ignores a keyword inside a longer word', () => {
  expect(findCategoryByKeyword('Parents')).toBeUndefined();
});

it("uses the keywords of the app's language, ignoring accents", async () => {
  await i18n.changeLanguage('fr');

  expect(findCategoryByKeyword('Facture d’electricite')).toBe('utilities');
});
