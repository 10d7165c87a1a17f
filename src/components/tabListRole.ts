import { Platform } from 'react-native';

/** VoiceOver announces tabs only inside a `tabbar`, a role that Android rejects. */
export const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
