import { StyleSheet } from 'react-native';
import { useIsOffline } from '../hooks/connection';
import { useSubscriptionActions } from '../hooks/entitlement';
import { t } from '../locales';
import Button from './Button';
import ButtonRow from './ButtonRow';

export default function SubscriptionButtons({ runAsOwner }) {
    const { purchase, restore } = useSubscriptionActions(runAsOwner);
    const disabled = useIsOffline() || purchase.isPending || restore.isPending;
    return (
        <ButtonRow>
            <Button
                variant="primary"
                label={t('subscription.subscribe')}
                isLoading={purchase.isPending}
                disabled={disabled}
                onPress={purchase.mutate}
                style={styles.button}
            />
            <Button
                label={t('subscription.restore')}
                isLoading={restore.isPending}
                disabled={disabled}
                onPress={restore.mutate}
                style={styles.button}
            />
        </ButtonRow>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
