import { Platform, ScrollView } from 'react-native';
import { SPACING } from '../constants/theme';

// A browser's keyboard can scroll a region only if the region or a control inside it takes focus.
export const SCROLL_FOCUS_PROPS = Platform.select({ web: { tabIndex: 0 } });

export default function ScrollArea({ gap = SPACING.md, contentStyle, ...props }) {
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[{ gap }, contentStyle]}
            {...SCROLL_FOCUS_PROPS}
            {...props}
        />
    );
}
