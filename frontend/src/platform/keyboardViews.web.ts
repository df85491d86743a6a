// A browser scrolls the focused field into view itself.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
