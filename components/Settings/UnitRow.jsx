import { StyleSheet } from 'react-native';
import { TEMP_UNITS } from '../../common/enums';
import { AirIcon } from '../../constants/icons';
import { useIsOffline } from '../../hooks/connection';
import { t } from '../../locales';
import ListRow from '../ListRow';
import SegmentedControl from '../SegmentedControl';

const OPTIONS = TEMP_UNITS.map((unit) => ({ value: unit, label: `°${unit}` }));

export default function UnitRow({ settings, updateSettings }) {
    return (
        <ListRow icon={AirIcon} title={t('settings.units')}>
            <SegmentedControl
                label={t('settings.units')}
                options={OPTIONS}
                value={settings.tempUnit}
                disabled={useIsOffline()}
                style={styles.control}
                onChange={(tempUnit) => updateSettings({ tempUnit })}
            />
        </ListRow>
    );
}

const styles = StyleSheet.create({
    control: { width: 128 },
});
