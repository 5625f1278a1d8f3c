import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronDownIcon } from '../../constants/icons';
import { COLORS, SPACING } from '../../constants/theme';
import { selectController, useControllers } from '../../hooks/controllers';
import { usePool } from '../../hooks/pool';
import { usePoolClock } from '../../hooks/status';
import { t } from '../../locales';
import { isHourInRange } from '../../utils/time';
import IconButton from '../IconButton';
import SwitchSystemDialog from '../PoolSystems/SwitchSystemDialog';
import StatusPills from '../StatusPills';
import Text from '../Text';

function getGreeting(hour) {
    if (isHourInRange(hour, 5, 12)) {
        return t('home.morning');
    }
    return t(isHourInRange(hour, 12, 18) ? 'home.afternoon' : 'home.evening');
}

export default function PhoneHeader() {
    const { controllerId } = usePool();
    const { data: controllers = [] } = useControllers();
    const hour = usePoolClock().hour();
    const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
    const name = controllers.find(({ id }) => id === controllerId)?.name ?? t('common.appName');

    return (
        <View style={styles.header}>
            <View style={styles.text}>
                <Text variant="caption" tone="muted">
                    {getGreeting(hour)}
                </Text>
                <Text
                    variant={controllers.length > 1 || name.length > 14 ? 'heading' : 'title'}
                    role="heading"
                    numberOfLines={2}
                >
                    {name}
                </Text>
            </View>
            <StatusPills showsSystemName={false} />
            {controllers.length > 1 && (
                <IconButton
                    icon={ChevronDownIcon}
                    label={t('systems.switch')}
                    onPress={() => setIsSwitcherOpen(true)}
                    style={styles.switchButton}
                />
            )}
            {isSwitcherOpen && (
                <SwitchSystemDialog onSelect={selectController} onClose={() => setIsSwitcherOpen(false)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    text: { flex: 1 },
    switchButton: { backgroundColor: COLORS.control },
});
