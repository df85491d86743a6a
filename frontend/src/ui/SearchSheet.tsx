import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetParts';
import { TextField } from './TextField';

interface SearchSheetProps extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  searchLabel: string;
  /** Opens a phone's keyboard with the sheet. A browser always focuses the field. */
  opensKeyboard?: boolean;
  /** Returns the error to show below the search field. */
  validateQuery?: (query: string) => string | undefined;
  renderResults: (query: string) => ReactNode;
}

/** A sheet with a search field above its results. Each opening starts with an empty query. */
export function SearchSheet({
  searchLabel,
  opensKeyboard,
  validateQuery,
  renderResults,
  ...sheetProps
}: SearchSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  if (!sheetProps.isOpen && query !== '') setQuery('');

  const searchField = (
    <TextField
      label={searchLabel}
      hidesLabel
      placeholder={searchLabel}
      icon={Search}
      error={validateQuery?.(query)}
      onChangeText={setQuery}
      autoFocus={opensKeyboard || Platform.OS === 'web'}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
  return (
    <Sheet {...sheetProps} isTall header={searchField}>
      {renderResults(query)}
    </Sheet>
  );
}
