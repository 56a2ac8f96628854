/** A phone's screen reader goes through rows by their place on the screen, so any View will do. */
export { View as ListCell } from 'react-native';
