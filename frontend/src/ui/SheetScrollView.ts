// On Android, only Gesture Handler's ScrollView scrolls inside the sheet's pan gesture.
export { ScrollView as SheetScrollView } from 'react-native-gesture-handler';
