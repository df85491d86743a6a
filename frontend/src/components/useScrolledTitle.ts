import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

/** The scroll offset at which the name on a page's top card is out of view. */
const TITLE_OFFSET_Y = 100;

/** Shows `title` in the navigation header while the page is scrolled. Returns the scroll handler. */
export function useScrolledTitle(title: string | undefined): (offsetY: number) => void {
  const navigation = useNavigation();
  const [isPastTitle, setIsPastTitle] = useState(false);
  const headerTitle = isPastTitle ? title : undefined;
  useLayoutEffect(() => navigation.setOptions({ headerTitle }), [navigation, headerTitle]);
  return (offsetY) => setIsPastTitle(offsetY > TITLE_OFFSET_Y);
}
