import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useKioskSettings } from '../../hooks/kiosk';
import { useLayout } from '../../hooks/layout';
import { t } from '../../locales';
import QueryState from '../QueryState';
import Screen from '../Screen';
import ScrollPage from '../ScrollPage';
import DisplaySettings from './DisplaySettings';
import SecuritySettings from './SecuritySettings';
import SystemSettings from './SystemSettings';

export default function SettingsScreen() {
    const { isWide } = useLayout();
    const { query, ...settingsProps } = useKioskSettings();
    const columnStyle = [styles.stack, isWide && styles.column];
    return (
        <Screen title={t('navigation.settings')}>
            <QueryState query={query}>
                {() => (
                    <ScrollPage>
                        <View style={[styles.stack, isWide && styles.columns]}>
                            <View style={columnStyle}>
                                <DisplaySettings {...settingsProps} />
                            </View>
                            <View style={columnStyle}>
                                <SystemSettings {...settingsProps} />
                                <SecuritySettings {...settingsProps} />
                            </View>
                        </View>
                    </ScrollPage>
                )}
            </QueryState>
        </Screen>
    );
}

const styles = StyleSheet.create({
    stack: { gap: SPACING.md },
    columns: { flexDirection: 'row' },
    column: { flex: 1 },
});
