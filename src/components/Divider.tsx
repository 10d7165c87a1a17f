import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = defineStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
