// The browser keeps a focused field above the keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScrollView } from 'react-native';
