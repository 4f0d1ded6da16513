import { View } from 'react-native';
import { Spinner } from '../../components/ui';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function LoadingScreen() {
  return (
    <View style={useStyles().screen}>
      <Spinner size="large" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
}));
