import { ActivityIndicator, View } from 'react-native';
import { SuccessIcon } from '../constants/icons';
import { COLORS } from '../constants/theme';
import { t } from '../locales';

export default function RunIndicator({ state, color }) {
    if (state === 'running') {
        return <ActivityIndicator aria-label={t('common.running')} color={color} />;
    }
    return (
        state === 'done' && (
            <View accessible role="img" aria-label={t('common.done')}>
                <SuccessIcon size={26} color={COLORS.success} />
            </View>
        )
    );
}
