import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  divider: { height: sizes.border, backgroundColor: colors.border },
}));
