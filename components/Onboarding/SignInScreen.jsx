import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useBackKey } from '../../hooks/hardwareKeys';
import { setDeviceMode, useDeviceMode } from '../../hooks/session';
import { t } from '../../locales';
import SegmentedControl from '../SegmentedControl';
import Text from '../Text';
import OnboardingScreen from './OnboardingScreen';
import SignInForm from './SignInForm';

const DEVICE_MODES = ['kiosk', 'phone'];

export default function SignInScreen() {
    const deviceMode = useDeviceMode();
    const [{ mode, email }, setStep] = useState({ mode: 'password', email: '' });
    useBackKey(() => setStep({ mode: 'password', email }), mode !== 'password');

    const deviceModeChoice = (
        <View style={styles.deviceModeChoice}>
            <Text variant="caption" tone="muted">
                {t('signIn.deviceModeLabel')}
            </Text>
            <SegmentedControl
                label={t('signIn.deviceModeLabel')}
                options={DEVICE_MODES.map((value) => ({ value, label: t(`signIn.deviceModes.${value}`) }))}
                value={deviceMode}
                onChange={setDeviceMode}
            />
        </View>
    );

    return (
        <OnboardingScreen title={t(`signIn.modes.${mode}.title`)} aside={deviceModeChoice}>
            <SignInForm key={mode} mode={mode} initialEmail={email} onChangeMode={setStep} />
        </OnboardingScreen>
    );
}

const styles = StyleSheet.create({
    deviceModeChoice: { gap: SPACING.sm },
});
