import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useBackKey } from '../../hooks/hardwareKeys';
import { chooseFace, useFace } from '../../hooks/session';
import { t } from '../../locales';
import SegmentedControl from '../SegmentedControl';
import Text from '../Text';
import OnboardingScreen from './OnboardingScreen';
import SignInForm from './SignInForm';

const FACES = ['kiosk', 'phone'];

export default function SignInScreen() {
    const face = useFace();
    const [{ mode, email }, setStep] = useState({ mode: 'password', email: '' });
    useBackKey(() => setStep({ mode: 'password', email }), mode !== 'password');

    const faceChoice = (
        <View style={styles.faceChoice}>
            <Text variant="caption" tone="muted">
                {t('signIn.faceLabel')}
            </Text>
            <SegmentedControl
                label={t('signIn.faceLabel')}
                options={FACES.map((value) => ({ value, label: t(`signIn.faces.${value}`) }))}
                value={face}
                onChange={chooseFace}
            />
        </View>
    );

    return (
        <OnboardingScreen title={t(`signIn.modes.${mode}.title`)} aside={faceChoice}>
            <SignInForm key={mode} mode={mode} initialEmail={email} onChangeMode={setStep} />
        </OnboardingScreen>
    );
}

const styles = StyleSheet.create({
    faceChoice: { gap: SPACING.sm },
});
