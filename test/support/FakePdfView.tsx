import { View } from 'react-native';

/** A test reports the outcome with `fireEvent(view, 'positionChange', …)` or `fireEvent(view, 'failure', …)`. */
export function FakePdfView(props) {
  return <View testID="pdf-view" {...props} />;
}
