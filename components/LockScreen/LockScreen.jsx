import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnlockIcon } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/connection';
import { useBackKey } from '../../hooks/hardwareKeys';
import { useLayout } from '../../hooks/layout';
import { unlockPanel } from '../../hooks/pinSession';
import { t } from '../../locales';
import Backdrop from '../Backdrop';
import Button from '../Button';
import PinDialog from '../PinPad/PinDialog';
import ScrollArea from '../ScrollArea';
import StatusBanners from '../StatusBanners';
import LockClock from './LockClock';
import TileGrid from './TileGrid';
import WaterReadings from './WaterReadings';

export default function LockScreen() {
    const { isWide, isShort } = useLayout();
    const isOffline = useIsOffline();
    const [isPinPadOpen, setIsPinPadOpen] = useState(false);
    // Android's back button would otherwise leave the app.
    useBackKey(() => setIsPinPadOpen(false));

    return (
        <Backdrop>
            <View style={[styles.screen, (isShort || !isWide) && styles.denseScreen]}>
                <StatusBanners />
                <View style={styles.columns}>
                    <View style={styles.statusColumn}>
                        <ScrollArea contentStyle={styles.status}>
                            <LockClock />
                            <WaterReadings />
                            {!isWide && <TileGrid />}
                        </ScrollArea>
                        <Button
                            icon={UnlockIcon}
                            label={t('lock.unlock')}
                            height={isShort ? 56 : 68}
                            disabled={isOffline}
                            onPress={() => setIsPinPadOpen(true)}
                        />
                    </View>
                    {isWide && (
                        <View style={styles.tileColumn}>
                            <TileGrid />
                        </View>
                    )}
                </View>
            </View>
            {isPinPadOpen && (
                <PinDialog title={t('pin.enterTitle')} onSession={unlockPanel} onClose={() => setIsPinPadOpen(false)} />
            )}
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, gap: SPACING.md, padding: SPACING.xxl },
    denseScreen: { padding: 20 },
    columns: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
    statusColumn: { flex: 9, gap: SPACING.md },
    status: { flexGrow: 1 },
    tileColumn: { flex: 14 },
});
