import { TextInput } from 'react-native';

// The bottom sheet's text input calls this on blur, and react-native-web does not implement it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
